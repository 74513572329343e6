import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Product } from '../../../domain/store/product';
import { hubColors, spacing } from '../../theme';
import { HubDrawing } from '../artwork/HubDrawing';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { activityHubs, getProductIcon } from './productAppearance';

const MAX_DRAWING_WIDTH = 112;

interface ActivityBandProps {
  product: Pick<Product, 'kind' | 'activity' | 'species'>;
  children: ReactNode;
}

/** A title area in the color of a product's activity, with its picture. */
export function ActivityBand({ product, children }: ActivityBandProps) {
  const hub = activityHubs[product.activity];
  const drawingWidth = Math.min(MAX_DRAWING_WIDTH, useWindowDimensions().width / 4.5);
  return (
    <Row style={[styles.band, { backgroundColor: hubColors[hub].ground }]}>
      <Column fills>{children}</Column>
      {/* The hunting drawing is a deer, which would misname the species of a permit. */}
      {product.kind === 'permit' ? (
        <IconDisc icon={getProductIcon(product)} size={64} color="accent" />
      ) : (
        <HubDrawing hub={hub} width={drawingWidth} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { padding: spacing.gutter },
});
