export const scienceMessages = {
  project_closed: 'This project is not taking observations.',
  observation_species_required: 'Choose the species you saw.',
  observation_species_unknown: 'This species is not on the agency’s list. Choose it again.',
  observation_species_not_in_project: '{{projectTitle}} does not cover this species.',
  observation_count_invalid: 'Enter a whole number from 1 to 9,999.',
  observation_in_future: 'This time is in the future. Check it, and your phone’s clock.',
  observation_position_required: 'Use GPS or drop a pin where you saw it.',
  observation_notes_too_long: 'Shorten your notes to 1,000 characters.',
  observation_too_many_photos: 'An observation can have up to 3 photos.',
  observation_photo_not_uploaded: 'A photo did not reach the agency. Send the observation again.',
  observation_outbox_full:
    'This phone already holds {{maxCount}} unsent observations. Send or delete some first.',
  photo_quota_reached: 'You have sent the most photos allowed in one day. Try again tomorrow.',
  photo_invalid: 'A photo could not be read. Use a JPEG, PNG or WebP picture.',
  photo_too_large:
    'A photo is too large. The limits are {{maxMegabytes}} MB and {{maxMegapixels}} megapixels.',
} as const;
