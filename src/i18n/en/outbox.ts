export const outbox = {
  tagItem: 'Turkey tag · {{dateTime}}',
  observationItem: '{{name}} observation · {{dateTime}}',
  photoMissing: 'A photo is no longer on this phone. Remove or replace it, then send again.',
  notification: {
    tagTitle: 'Turkey tag confirmed',
    tagBody: 'Your confirmation number is {{confirmation}}.',
    observationTitle_one: 'Observation sent',
    observationTitle_other: '{{count}} observations sent',
    observationBody_one: 'Your {{name}} report has reached the agency.',
    observationBody_other: 'Your saved reports have reached the agency.',
  },
} as const;
