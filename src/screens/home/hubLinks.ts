import type { NavigationProp } from '@react-navigation/native';
import { knownAmenities, type PlaceType } from '../../../domain/places/place';
import type { IconName } from '../../components/common/Icon';
import { placeAppearance } from '../../components/mapCanvas/placeAppearance';
import type { RootParams, TabParams } from '../../navigation/routes';

/** A hub sits inside the Home tab, so it reaches both the other tabs and the root stack. */
export type HubNavigation = Pick<NavigationProp<RootParams & TabParams>, 'navigate'>;

interface HubLink {
  icon: IconName;
  open(navigation: HubNavigation): void;
}

interface MapLinkOptions {
  icon?: IconName;
  amenity?: string;
  view?: 'map' | 'list';
}

// A tab applies its params when their identity changes, so each press builds new ones.
function linkToMap(
  layer: PlaceType,
  { icon = placeAppearance[layer].icon, amenity, view = 'map' }: MapLinkOptions = {},
): HubLink {
  return {
    icon,
    open: navigation => navigation.navigate('Map', { layers: [layer], amenity, view }),
  };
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
  stockedWaters: linkToMap('stocked_water'),
  specialLawWaters: linkToMap('special_law_water'),
  waterAccess: linkToMap('water_access'),
  trailerRamps: linkToMap('water_access', {
    icon: 'sail-boat',
    amenity: knownAmenities.trailerRamp,
  }),
  carryInLaunches: linkToMap('water_access', { amenity: knownAmenities.carryIn }),
  baitShops: linkToMap('baitfish_retailer', { view: 'list' }),
  huntingAreas: linkToMap('wma', { amenity: knownAmenities.hunting }),
  viewingAreas: linkToMap('wma', { icon: 'binoculars', amenity: knownAmenities.wildlifeViewing }),
  publicLand: linkToMap('wma'),
  taggingStations: linkToMap('tagging_station', { view: 'list' }),
  gameProcessors: linkToMap('game_processor', { view: 'list' }),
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
