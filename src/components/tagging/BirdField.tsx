import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sexAgeClasses, type SexAge } from '../../../domain/tags/turkeyTag';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { choiceStyles } from './choiceStyles';
import { TurkeyDrawing } from './TurkeyDrawing';

interface BirdFieldProps {
  value: SexAge | null;
  error: string | undefined;
  onChange(value: SexAge): void;
}

export function BirdField({ value, error, onChange }: BirdFieldProps) {
  const { t } = useTranslation();
  const label = t('tagging.fields.sexAge');
  return (
    <Field label={label} error={error}>
      <Row role="radiogroup" aria-label={label} align="stretch">
        {sexAgeClasses.map(sexAge => (
          <Touchable
            key={sexAge}
            role="radio"
            aria-checked={sexAge === value}
            onPress={() => onChange(sexAge)}
            style={[choiceStyles.card, styles.choice, sexAge === value && choiceStyles.selected]}
          >
            <TurkeyDrawing sexAge={sexAge} width={76} />
            <Text variant="heading">{t(`tagging.birds.${sexAge}.name`)}</Text>
            <Text variant="caption" color="supporting" isCentered maxFontSizeMultiplier={1.5}>
              {t(`tagging.birds.${sexAge}.description`)}
            </Text>
            {sexAge === value && (
              <View style={styles.check}>
                <Icon name="check-circle" color="positive" />
              </View>
            )}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingTop: 14,
    paddingBottom: 10,
  },
  check: { position: 'absolute', top: 3, right: 3 },
});
