import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../domain/format/formatNumber';
import { sumPrices } from '../../../domain/store/order';
import { colors, spacing } from '../../theme';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';

interface SummaryLine {
  name: string;
  description?: string;
  /** Cents. */
  price: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function OrderSummary({ lines }: { lines: SummaryLine[] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {lines.map(({ name, description, price, leading, trailing }, index) => (
        <Row key={index} gap={10} style={styles.row}>
          {leading}
          <Column fills>
            <Row isSpread wraps align="flex-start" style={styles.heading}>
              <Text variant="cardTitle" style={styles.name}>
                {name}
              </Text>
              <Text variant="cardTitle" color="accent">
                {formatMoney(price)}
              </Text>
            </Row>
            {description ? <Text variant="caption">{description}</Text> : null}
          </Column>
          {trailing}
        </Row>
      ))}
      <Row isSpread wraps accessible style={[styles.row, styles.total]}>
        <Text variant="section">{t('store.checkout.total')}</Text>
        <Text variant="title">{formatMoney(sumPrices(lines))}</Text>
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.cardPadding, paddingVertical: 12 },
  heading: { rowGap: 0 },
  // The price moves below the name only at large text sizes.
  name: { flex: 1, minWidth: '65%' },
  total: { backgroundColor: colors.raised },
});
