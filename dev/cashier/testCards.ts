export const testCards = [
  { id: 'good', label: 'Good test card', lastDigits: '4242', result: 'paid' },
  { id: 'declined', label: 'Declined test card', lastDigits: '0002', result: 'failed' },
] as const;

export type TestCard = (typeof testCards)[number];
