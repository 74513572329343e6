import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getInitials } from '../../../domain/accounts/personName';
import { hasProfile, type User } from '../../../domain/accounts/user';
import { region } from '../../../region/region';
import { colors, radii, spacing } from '../../theme';
import { buildPinePath } from '../artwork/buildPinePath';
import { AttributeTag } from '../common/AttributeTag';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

const pinesPath = buildPinePath(28, 72, 40) + buildPinePath(62, 72, 66) + buildPinePath(96, 72, 50);

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <Column gap={12} style={styles.card}>
      <View aria-hidden style={styles.pines}>
        <Svg width={120} height={70}>
          <Path d={pinesPath} fill={colors.action} opacity={0.4} />
        </Svg>
      </View>
      <Row gap={12}>
        <View aria-hidden style={styles.avatar}>
          {user.fullName ? (
            <Text variant="title" color="white" maxFontSizeMultiplier={1}>
              {getInitials(user.fullName)}
            </Text>
          ) : (
            <Icon name="account" size={32} color="white" />
          )}
        </View>
        <Column gap={0} fills>
          {user.fullName ? <Text variant="title">{user.fullName}</Text> : null}
          <Text variant="supporting" maxFontSizeMultiplier={1.5}>
            {user.email}
          </Text>
        </Column>
      </Row>
      {hasProfile(user) && (
        <Row wraps>
          <AttributeTag
            icon="home-outline"
            label={t(`account.residencies.${user.residency}`, { regionName: region.name })}
          />
          <Text variant="supporting">{`${user.city}, ${user.state}`}</Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacing.gutter,
    borderRadius: radii.panel,
    backgroundColor: colors.deepGreen,
  },
  pines: { position: 'absolute', right: 0, bottom: 0 },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
});
