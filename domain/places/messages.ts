export const placeMessages = {
  place_lat_invalid: 'lat must be a number from -90 to 90.',
  place_lng_invalid: 'lng must be a number from -180 to 180.',
  place_radius_invalid: 'radius must be a number of kilometers above 0 and at most 1,000.',
  place_position_incomplete: 'Give lat and lng together. A radius needs both.',
} as const;
