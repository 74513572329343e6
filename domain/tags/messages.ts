export const tagMessages = {
  tag_permit_required: 'Choose the permit for this bird.',
  tag_permit_unknown: 'This is not one of your turkey permits.',
  tag_permit_revoked: 'This permit has been revoked. Contact the agency.',
  tag_in_future: 'This time is in the future. Check it, and your phone’s clock.',
  tag_outside_validity:
    'This permit covers birds taken from {{validFrom, date}} through {{validTo, date}}.',
  tag_position_required: 'Use GPS or drop a pin where you took the bird.',
  tag_outside_state: 'This place is outside {{stateName}}. Drop a pin where you took the bird.',
  tag_limit_reached: 'You have reached this permit’s {{harvestLimit}}-bird limit.',
  tag_bird_required: 'Choose tom, jake or hen.',
  tag_weight_invalid: 'Enter a weight from 1 to 50 pounds, or leave it empty.',
} as const;
