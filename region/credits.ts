/** The About screen's sources for `layers/` and, in the last entry, for `REGION_LAYERS`. */
export const dataCredits = [
  {
    subject: 'Lakes and state boundary',
    attribution: '© OpenStreetMap contributors, Open Database License (ODbL), via geo-maps',
  },
  {
    subject: 'Shorelines',
    attribution: 'GSHHG, by Paul Wessel and Walter H. F. Smith, GNU LGPL',
  },
  { subject: 'Rivers', attribution: 'CIA World Data Bank II, via GSHHG' },
  { subject: 'Roads and Sebago Lake', attribution: 'Natural Earth, public domain' },
  { subject: 'Counties', attribution: 'US Census Bureau, via us-atlas' },
  {
    subject: 'Towns',
    attribution: 'US Census Bureau gazetteer; centers and population from GeoNames, CC BY 4.0',
  },
  {
    subject: 'Names of main rivers, lakes, bays, parks and summits',
    attribution: 'Model-labeled for this app; positions are approximate',
  },
  {
    subject: 'Detailed map layers, where included',
    attribution:
      'US Geological Survey (1:1,000,000 data, NHD, PAD-US 3.0 and GNIS); Maine DEP lake list; US Census Bureau, with its districts via unitedstates/districts, CC0',
  },
] as const;
