import type { NavigationProp } from '@react-navigation/native';
import { knownAmenities } from '../../../domain/places/place';
import type { IconName } from '../../components/common/Icon';
import type { RootParams, TabParams } from '../../navigation/routes';

/** A hub sits inside the Home tab, so it reaches both the other tabs and the root stack. */
export type HubNavigation = Pick<NavigationProp<RootParams & TabParams>, 'navigate'>;

interface HubLink {
  icon: IconName;
  open(navigation: HubNavigation): void;
}

// A tab applies its params when their identity changes, so each press passes a copy.
function linkToMap(icon: IconName, params: NonNullable<TabParams['Map']>): HubLink {
  return { icon, open: navigation => navigation.navigate('Map', { ...params }) };
}

function linkToLaws(params: TabParams['Laws']): HubLink {
  return {
    icon: 'book-open-page-variant-outline',
    open: navigation => navigation.navigate('Laws', { ...params }),
  };
}

function linkToStore(params: RootParams['Store']): HubLink {
  return {
    icon: 'card-account-details-outline',
    open: navigation => navigation.navigate('Store', params),
  };
}

function linkToCourses(icon: IconName, params: RootParams['Courses']): HubLink {
  return { icon, open: navigation => navigation.navigate('Courses', params) };
}

function linkToScreen(
  icon: IconName,
  name: 'TagTurkey' | 'MyHarvests' | 'MyRegistrations' | 'Vehicles' | 'Projects' | 'MyObservations',
): HubLink {
  return { icon, open: navigation => navigation.navigate(name) };
}

export const hubLinks = {
  stockedWaters: linkToMap('fish', { layers: ['stocked_water'], view: 'map' }),
  specialLawWaters: linkToMap('gavel', { layers: ['special_law_water'], view: 'map' }),
  waterAccess: linkToMap('sail-boat', { layers: ['water_access'], view: 'map' }),
  trailerRamps: linkToMap('sail-boat', {
    layers: ['water_access'],
    amenity: knownAmenities.trailerRamp,
    view: 'map',
  }),
  carryInLaunches: linkToMap('kayaking', {
    layers: ['water_access'],
    amenity: knownAmenities.carryIn,
    view: 'map',
  }),
  baitShops: linkToMap('hook', { layers: ['baitfish_retailer'], view: 'list' }),
  huntingAreas: linkToMap('pine-tree', {
    layers: ['wma'],
    amenity: knownAmenities.hunting,
    view: 'map',
  }),
  viewingAreas: linkToMap('binoculars', {
    layers: ['wma'],
    amenity: knownAmenities.wildlifeViewing,
    view: 'map',
  }),
  publicLand: linkToMap('pine-tree', { layers: ['wma'], view: 'map' }),
  taggingStations: linkToMap('map-marker-check-outline', {
    layers: ['tagging_station'],
    view: 'list',
  }),
  gameProcessors: linkToMap('knife', { layers: ['game_processor'], view: 'list' }),
  fishingLicenses: linkToStore({ activity: 'fish' }),
  huntingLicenses: linkToStore({ activity: 'hunt' }),
  trappingLicenses: linkToStore({ activity: 'trap' }),
  fishingLaws: linkToLaws({ activity: 'fish' }),
  huntingLaws: linkToLaws({ activity: 'hunt' }),
  trappingLaws: linkToLaws({ activity: 'trap' }),
  boatingLaws: linkToLaws({ activity: 'boat' }),
  ridingLaws: linkToLaws({ activity: 'ride' }),
  publicLandLaws: linkToLaws({ query: 'management area' }),
  safetyCourses: linkToCourses('shield-check-outline', { type: 'safety_course' }),
  huntingWorkshops: linkToCourses('school-outline', { type: 'learn_to_hunt' }),
  tagTurkey: linkToScreen('tag-outline', 'TagTurkey'),
  myHarvests: linkToScreen('clipboard-check-outline', 'MyHarvests'),
  myRegistrations: linkToScreen('calendar-check-outline', 'MyRegistrations'),
  vehicles: linkToScreen('snowmobile', 'Vehicles'),
  projects: linkToScreen('bird', 'Projects'),
  myObservations: linkToScreen('notebook-outline', 'MyObservations'),
};
