import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPosition } from '../../../domain/format/formatNumber';
import { splitAmenities } from '../../../domain/placeDetail/splitAmenities';
import type { Place } from '../../../domain/places/place';
import { useExternalActions } from '../../hooks/useExternalActions';
import { spacing } from '../../theme';
import { AttributeTag } from '../common/AttributeTag';
import { DetailRow } from '../common/DetailRow';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function PhoneRow({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const { dialPhone } = useExternalActions();
  return (
    <Touchable
      accessibilityHint={t('placeDetail.details.callHint')}
      onPress={() => dialPhone(phone)}
    >
      <Row isSpread wraps style={styles.phoneRow}>
        <Text variant="supporting" color="hint">
          {t('placeDetail.details.phone')}
        </Text>
        <Row gap={6} style={styles.shrinking}>
          <Icon name="phone-outline" size={16} color="water" />
          <Text color="water" style={styles.shrinking}>
            {phone}
          </Text>
        </Row>
      </Row>
    </Touchable>
  );
}

/** Empty fields are left out. */
export function PlaceFacts({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { hours, phone } = place;
  const amenities = splitAmenities(place.amenities).others;
  return (
    <Section title={t('placeDetail.details.title')}>
      <RowGroup>
        {hours ? <DetailRow label={t('placeDetail.details.hours')} value={hours} /> : null}
        {phone ? <PhoneRow phone={phone} /> : null}
        <DetailRow label={t('placeDetail.details.coordinates')} value={formatPosition(place)} />
      </RowGroup>
      {amenities.length > 0 && (
        <Row gap={6} wraps role="group" aria-label={t('placeDetail.details.amenities')}>
          {amenities.map(name => (
            <AttributeTag key={name} icon="check" label={name} />
          ))}
        </Row>
      )}
      {place.type === 'wma' && place.geometry && (
        <Text variant="caption">{t('placeDetail.details.boundaryNote')}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  phoneRow: { rowGap: 0, paddingHorizontal: spacing.cardPadding, paddingVertical: 12 },
  shrinking: { flexShrink: 1 },
});
