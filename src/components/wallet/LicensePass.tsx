import { StyleSheet } from 'react-native';
import type { CalendarDate } from '../../../domain/dates/calendarDate';
import type { License } from '../../../domain/licenses/license';
import { colors, radii, spacing } from '../../theme';
import { Badge } from '../common/Badge';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ActivityBand } from '../store/ActivityBand';
import { getProductColor } from '../store/productAppearance';
import { describeLicenseStatus } from './describeLicenseStatus';
import { GuillochePattern } from './GuillochePattern';

interface LicensePassProps {
  license: License;
  today: CalendarDate;
  onPress(): void;
}

/** A compact form of `Credential`. */
export function LicensePass({ license, today, onPress }: LicensePassProps) {
  const { badge, validity } = describeLicenseStatus(license, today);
  return (
    <Touchable onPress={onPress} style={styles.pass}>
      <ActivityBand product={license}>
        <Text variant="title" style={styles.name}>
          {license.productName}
        </Text>
        <Row gap={6} wraps>
          <Badge {...badge} />
          <Text variant="caption" color="text">
            {validity}
          </Text>
        </Row>
      </ActivityBand>
      <Row style={styles.paper}>
        <GuillochePattern color={getProductColor(license)} />
        <Column gap={0} fills>
          <Text variant="cardTitle" color="page">
            {license.number}
          </Text>
          <Text variant="badge" color="brown">
            {license.holderName}
          </Text>
        </Column>
        <Icon name="qrcode" size={32} color="page" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pass: { borderRadius: radii.panel, overflow: 'hidden' },
  name: { marginBottom: 4, fontSize: 20, lineHeight: 26 },
  paper: { paddingHorizontal: spacing.gutter, paddingVertical: 8, backgroundColor: colors.text },
});
