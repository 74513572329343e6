import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { FlagStripe } from './FlagStripe';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** A tab's root screen shows its icon. Any other screen shows the back arrow. */
  tabIcon?: IconName;
  /** Replaces the flag stripe. */
  headerAction?: ReactNode;
}

export function Header({ title, tabIcon, headerAction }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      {tabIcon ? (
        <Icon name={tabIcon} size={22} />
      ) : (
        <IconButton
          icon="arrow-left"
          color="heading"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
      )}
      <Text
        variant="heading"
        color="heading"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {headerAction ?? <FlagStripe />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  back: { marginLeft: -10, marginRight: -6 },
  title: { flex: 1 },
});
