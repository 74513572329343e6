import type { home } from '../../i18n/en/home';
import type { HubName } from '../../navigation/routes';
import type { hubLinks } from './hubLinks';

interface HubSection {
  name: keyof typeof home.sections;
  linkNames: (keyof typeof hubLinks)[];
}

export const hubSections: Record<HubName, HubSection[]> = {
  fish: [
    {
      name: 'places',
      linkNames: ['stockedWaters', 'specialLawWaters', 'waterAccess', 'baitShops'],
    },
    { name: 'licenses', linkNames: ['fishingLicenses', 'fishingLaws'] },
  ],
  hunt: [
    { name: 'licenses', linkNames: ['huntingLicenses', 'huntingAreas', 'huntingLaws'] },
    {
      name: 'harvest',
      linkNames: ['tagTurkey', 'myHarvests', 'taggingStations', 'gameProcessors'],
    },
    { name: 'trapping', linkNames: ['trappingLicenses', 'trappingLaws'] },
    { name: 'courses', linkNames: ['safetyCourses', 'huntingWorkshops', 'myRegistrations'] },
  ],
  explore: [
    { name: 'places', linkNames: ['viewingAreas', 'publicLand', 'carryInLaunches'] },
    { name: 'laws', linkNames: ['publicLandLaws'] },
    { name: 'science', linkNames: ['projects'] },
  ],
  rideAndBoat: [
    { name: 'registration', linkNames: ['vehicles'] },
    { name: 'places', linkNames: ['trailerRamps', 'carryInLaunches'] },
    { name: 'laws', linkNames: ['boatingLaws', 'ridingLaws', 'safetyCourses'] },
  ],
  science: [{ name: 'science', linkNames: ['projects', 'myObservations'] }],
};
