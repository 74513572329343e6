export const spacing = {
  gutter: 16,
  mapInset: 12,
  cardPadding: 14,
  betweenCards: 10,
  betweenFields: 16,
  betweenSections: 24,
  betweenChips: 8,
} as const;

export const radii = { badge: 4, input: 8, card: 10, panel: 12, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  /** For gloved hands on the tagging form. */
  largeTouchTarget: 56,
  /** Keeps lines readable on tablets. */
  maxContentWidth: 680,
} as const;

/** Only floating elements cast a shadow. */
export const floatingShadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.35)' } as const;
