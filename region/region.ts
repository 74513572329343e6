/** Facts about the state that this build serves. */
export const region = {
  name: 'Maine',
  postalCode: 'ME',
  timeZone: 'America/New_York',
  center: { lat: 45.25, lng: -69.05 },
  /** Blue, buff and pine green, in header-stripe order. */
  flagColors: ['#2B4C9B', '#E3CB94', '#2F7047', '#E3CB94'],
} as const;
