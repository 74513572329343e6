import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TURKEY_SPECIES, type Product } from '../../../domain/store/product';
import { spacing } from '../../theme';
import { HubDrawing } from '../artwork/HubDrawing';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { TurkeyDrawing } from '../tagging/TurkeyDrawing';
import { activityHubs, getProductColor, getProductIcon } from './productAppearance';

const MAX_DRAWING_WIDTH = 112;

interface ActivityBandProps {
  product: Pick<Product, 'kind' | 'activity' | 'species'>;
  children: ReactNode;
}

function ProductPicture({ product }: Pick<ActivityBandProps, 'product'>) {
  const width = Math.min(MAX_DRAWING_WIDTH, useWindowDimensions().width / 4.5);
  if (product.species === TURKEY_SPECIES) {
    return <TurkeyDrawing sexAge="adult_male" width={width} />;
  }
  // The hunting drawing is a deer, which would misname the species of a permit.
  if (product.kind === 'permit') {
    return <IconDisc icon={getProductIcon(product)} size={64} color="accent" />;
  }
  return <HubDrawing hub={activityHubs[product.activity]} width={width} />;
}

/** A title area in the color of a product's activity, with its picture. */
export function ActivityBand({ product, children }: ActivityBandProps) {
  return (
    <Row style={[styles.band, { backgroundColor: getProductColor(product) }]}>
      <Column fills>{children}</Column>
      <ProductPicture product={product} />
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { padding: spacing.gutter },
});
