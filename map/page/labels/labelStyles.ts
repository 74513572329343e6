import type { LabelKind } from '../../tileFormat';

export type LabelStyleName = LabelKind | 'pin';

export interface LabelStyle {
  /** A CSS `font` value. Colors and symbols are in labels.css. */
  font: string;
  /** Beside a dot or pin, on or near the anchor, exactly on it, or alongside a line. */
  placement: 'beside' | 'near' | 'on' | 'alongside';
  /** The least distance to any other label, in pixels. */
  margin: number;
  /** Spaced capitals, with this many pixels between letters. */
  tracking?: number;
  maxZoom?: number;
  /** Shows beside a pin that covers its anchor. Other labels are dropped there. */
  canNameCoveredAnchor?: boolean;
}

const SANS = '-apple-system, Roboto, "Noto Sans", sans-serif';
const SERIF = 'Georgia, "Noto Serif", serif';

const shieldStyle = { font: `700 12px ${SANS}`, placement: 'on' } as const;

export const labelStyles: Record<LabelStyleName, LabelStyle> = {
  pin: { font: `700 12px ${SANS}`, placement: 'beside', margin: 3, canNameCoveredAnchor: true },
  city: { font: `700 14px ${SANS}`, placement: 'beside', margin: 8, canNameCoveredAnchor: true },
  town: { font: `500 13px ${SANS}`, placement: 'beside', margin: 14, canNameCoveredAnchor: true },
  village: { font: `400 12px ${SANS}`, placement: 'beside', margin: 18 },
  summit: { font: `italic 400 12px ${SANS}`, placement: 'beside', margin: 16 },
  sea: {
    font: `italic 400 14px ${SERIF}`,
    placement: 'near',
    margin: 6,
    canNameCoveredAnchor: true,
  },
  lake: {
    font: `italic 400 12px ${SERIF}`,
    placement: 'near',
    margin: 8,
    canNameCoveredAnchor: true,
  },
  river: { font: `italic 400 12px ${SERIF}`, placement: 'alongside', margin: 6 },
  park: { font: `italic 400 12px ${SANS}`, placement: 'near', margin: 12 },
  territory: { font: `400 12px ${SANS}`, placement: 'near', margin: 4, tracking: 2, maxZoom: 9 },
  county: { font: `400 12px ${SANS}`, placement: 'near', margin: 8, tracking: 2, maxZoom: 9.25 },
  interstate: { ...shieldStyle, margin: 8 },
  us: { ...shieldStyle, margin: 14 },
  state: { ...shieldStyle, margin: 20 },
};
