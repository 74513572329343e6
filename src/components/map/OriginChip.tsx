import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrigin } from '../../hooks/useOrigin';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { CompactPrompt } from './CompactPrompt';
import { useOriginPrompt } from './useOriginPrompt';

interface OriginChipProps {
  isFloating?: boolean;
}

function OriginMenu({ label, isFloating }: OriginChipProps & { label: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const prompt = useOriginPrompt(closeSheet);
  return (
    <Row gap={0}>
      <Chip
        role="button"
        icon="map-marker-outline"
        label={label}
        accessibilityLabel={t('map.origin.chipLabel', { origin: label })}
        isFloating={isFloating}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('map.origin.sheetTitle')} onClose={closeSheet}>
        <CompactPrompt {...prompt} />
      </Sheet>
    </Row>
  );
}

/** Names the origin, and lets the user change it, unless it is a precise and current fix. */
export function OriginChip(props: OriginChipProps) {
  const { t } = useTranslation();
  const { origin, status } = useOrigin();
  if (!origin) return null;
  if (origin.source === 'town') return <OriginMenu {...props} label={origin.name} />;
  if (status === 'timeout') return <OriginMenu {...props} label={t('map.origin.lastKnown')} />;
  if (origin.isApproximate) return <OriginMenu {...props} label={t('map.origin.approximate')} />;
  return null;
}
