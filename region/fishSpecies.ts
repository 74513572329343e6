/** The name that the app shows, and the hatchery codes and report spellings that stand for it. */
export const fishSpeciesAliases: Record<string, string[]> = {
  'Arctic char': ['CHR', 'Arctic charr'],
  'Atlantic salmon': ['ATS'],
  'Brook trout': ['BKT', 'Eastern brook trout'],
  'Brown trout': ['BNT'],
  'Lake trout': ['LKT', 'LAT', 'Togue'],
  'Lake whitefish': ['LWF'],
  'Landlocked salmon': ['LLS', 'LAS', 'L.L. salmon', 'Landlocked Atlantic salmon'],
  'Largemouth bass': ['LMB'],
  'Rainbow smelt': ['SLT'],
  'Rainbow trout': ['RBT'],
  'Smallmouth bass': ['SMB'],
  Splake: ['SPK'],
  Steelhead: ['STT'],
};
