import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, type Tone } from '../../theme';
import { type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface ResultHeroProps {
  icon: IconName;
  /** Only `positive` gets the deep-green ground, so that nothing else reads as a confirmation. */
  tone: Tone;
  title: string;
  message?: string;
  figure?: { label: string; value: string };
}

/** Longer values would wrap at 320 wide in the hero size. */
const MAX_HERO_FIGURE_LENGTH = 10;

/** The outcome of a purchase, tag or registration, with its number large. */
export function ResultHero({ icon, tone, title, message, figure }: ResultHeroProps) {
  return (
    <View
      style={[
        styles.hero,
        { borderColor: applyOpacity(colors[tone], 0.4) },
        tone === 'positive' && styles.positive,
      ]}
    >
      <IconDisc icon={icon} size={56} color={tone} />
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      {figure && (
        <View>
          <Text variant="section" isCentered>
            {figure.label}
          </Text>
          <Text
            variant="hero"
            isCentered
            selectable
            style={figure.value.length > MAX_HERO_FIGURE_LENGTH && styles.longFigure}
          >
            {figure.value}
          </Text>
        </View>
      )}
      {message ? (
        <Text variant="supporting" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 20,
    borderRadius: radii.panel,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  positive: { backgroundColor: colors.deepGreen },
  longFigure: { fontSize: 28, lineHeight: 38 },
});
