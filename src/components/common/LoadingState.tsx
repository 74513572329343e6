import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';

const CARD_OPACITIES = [1, 0.7, 0.4];

/** Skeleton cards. */
export function LoadingState() {
  const { t } = useTranslation();
  return (
    <Column
      gap={spacing.betweenCards}
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {CARD_OPACITIES.map(opacity => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap={12}>
            <View style={[styles.shape, styles.disc]} />
            <Column gap={10} fills>
              <View style={[styles.shape, styles.longLine]} />
              <View style={[styles.shape, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radii.pill, backgroundColor: colors.raised },
  disc: { width: 40, height: 40 },
  longLine: { width: '70%', height: 14 },
  shortLine: { width: '45%', height: 10 },
});
