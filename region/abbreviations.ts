/** Expanded only where a name ends in one, since "B Pond" and "C Pond" are real names. */
export const waterTypeLetters = new Map([
  ['b', 'Brook'],
  ['l', 'Lake'],
  ['p', 'Pond'],
  ['r', 'River'],
  ['s', 'Stream'],
]);

/** Expanded anywhere in a water's name. */
export const waterNameAbbreviations = new Map([
  ['bk', 'Brook'],
  ['brk', 'Brook'],
  ['e.b', 'East Branch'],
  ['eb', 'East Branch'],
  ['lk', 'Lake'],
  ['lks', 'Lakes'],
  ['mt', 'Mount'],
  ['mtn', 'Mountain'],
  ['pd', 'Pond'],
  ['pds', 'Ponds'],
  ['res', 'Reservoir'],
  ['so', 'South'],
  ['str', 'Stream'],
  ['w.b', 'West Branch'],
  ['wb', 'West Branch'],
]);

/** Words that the agency files after a name, as in "RANGE P (LOWER)", and people say before it. */
export const waterQualifiers = new Set([
  ...['upper', 'middle', 'lower', 'big', 'little', 'small', 'branch', '&'],
  ...['north', 'south', 'east', 'west'],
  ...['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'],
]);

export const waterQualifierAbbreviations = new Map([
  ['up', 'upper'],
  ['md', 'middle'],
  ['lo', 'lower'],
  ['br', 'branch'],
  ['n', 'north'],
  ['no', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
  ['1st', 'first'],
  ['2nd', 'second'],
  ['3rd', 'third'],
  ['4th', 'fourth'],
  ['5th', 'fifth'],
  ['6th', 'sixth'],
  ['7th', 'seventh'],
  ['8th', 'eighth'],
]);

/** Spellings that title case gets wrong: township surveys first, then initials and surnames. */
export const fixedSpellings = [
  ...['BKP', 'BPP', 'EKR', 'MD', 'MDBPP', 'NBKP', 'NBPP', 'ND', 'NWP', 'SD'],
  ...['TA', 'TB', 'TC', 'TD', 'TX', 'WBKP', 'WELS', 'WKR'],
  ...['ATV', 'F&G', 'IF&W', 'LLC', 'PAL', 'SAM Association', 'VA', 'VFW', 'WMA', 'MacDougall'],
];

/** Surveys that are also words or names, and so are capitals only after a township number. */
export const townshipSurveyPattern = /(?<=\bT\d+ )ed\b/gi;
