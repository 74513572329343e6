import core from './001-core';
import places from './002-places';
import laws from './003-laws';
import accounts from './004-accounts';
import store from './005-store';
import tags from './006-tags';
import science from './007-science';
import courses from './008-courses';
import vehicles from './009-vehicles';

/** Applied in name order. A released script never changes: append a new one. */
export const migrationScripts = {
  '001-core': core,
  '002-places': places,
  '003-laws': laws,
  '004-accounts': accounts,
  '005-store': store,
  '006-tags': tags,
  '007-science': science,
  '008-courses': courses,
  '009-vehicles': vehicles,
};
