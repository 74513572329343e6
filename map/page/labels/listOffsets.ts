import { RADIANS_PER_DEGREE } from '../../../domain/geo/distance';
import { hasCenterInside, type Box } from '../box';
import { labelStyles, type LabelStyleName } from './labelStyles';
import type { LabelText } from './measureLabel';

const SYMBOL_GAP_PIXELS = 2.5;
/** A name further than this from its town would mislead. */
const MAX_ANCHOR_GAP_PIXELS = 20;
const NUDGE_PIXELS = 22;
const LINE_CLEARANCE_PIXELS = 11;

export type Offset = [x: number, y: number];

export interface LabelCandidate {
  id: string;
  styleName: LabelStyleName;
  text: string;
  /** The dot or pin that the label names. */
  anchor: Box;
  /** Degrees clockwise. */
  angle: number;
}

/** To the right, to the left, below and above `symbol`, then shifted along each of those sides. */
function listOffsetsBeside(symbol: Box, anchor: Box, { width, height }: LabelText): Offset[] {
  const x = (symbol.width + width) / 2 + SYMBOL_GAP_PIXELS;
  const y = (symbol.height + height) / 2 + SYMBOL_GAP_PIXELS;
  return [0, -1, 1]
    .flatMap((shift): Offset[] => [
      [x, (shift * height) / 2],
      [-x, (shift * height) / 2],
      [(shift * width) / 3, y],
      [(shift * width) / 3, -y],
    ])
    .map(offset => [offset[0] + symbol.x - anchor.x, offset[1] + symbol.y - anchor.y]);
}

/** The offsets from its anchor at which a label may stand, best first. */
export function listOffsets(
  candidate: LabelCandidate,
  text: LabelText,
  obstacles: Box[],
): Offset[] {
  const { styleName, anchor, angle } = candidate;
  switch (labelStyles[styleName].placement) {
    case 'on':
      return [[0, 0]];
    case 'near':
      return [
        [0, 0],
        [NUDGE_PIXELS, 0],
        [-NUDGE_PIXELS, 0],
        [0, NUDGE_PIXELS + text.height / 2],
        [0, -NUDGE_PIXELS - text.height / 2],
      ];
    case 'alongside': {
      const x = Math.sin(angle * RADIANS_PER_DEGREE) * LINE_CLEARANCE_PIXELS;
      const y = -Math.cos(angle * RADIANS_PER_DEGREE) * LINE_CLEARANCE_PIXELS;
      return [
        [x, y],
        [-x, -y],
      ];
    }
    case 'beside': {
      // A town whose dot is under a pin is named beside that pin.
      const covers = obstacles.filter(
        obstacle => obstacle !== anchor && hasCenterInside(anchor, obstacle),
      );
      const coverOffsets = covers
        .flatMap(cover => listOffsetsBeside(cover, anchor, text))
        .filter(
          ([x, y]) =>
            Math.max(Math.abs(x) - text.width / 2, Math.abs(y) - text.height / 2) <=
            MAX_ANCHOR_GAP_PIXELS,
        );
      return [...listOffsetsBeside(anchor, anchor, text), ...coverOffsets];
    }
  }
}
