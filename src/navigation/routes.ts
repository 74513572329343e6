import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LawActivity } from '../../domain/laws/lawSection';
import type { PlaceType } from '../../domain/places/place';
import type { AccountParams } from '../screens/account/registry';
import type { CourseParams } from '../screens/courses/registry';
import type { LawParams } from '../screens/laws/registry';
import type { MapParams } from '../screens/map/registry';
import type { PlaceParams } from '../screens/place/registry';
import type { ScienceParams } from '../screens/science/registry';
import type { StoreParams } from '../screens/store/registry';
import type { TaggingParams } from '../screens/tagging/registry';
import type { VehicleParams } from '../screens/vehicles/registry';
import type { WalletParams } from '../screens/wallet/registry';

export type HubName = 'fish' | 'hunt' | 'explore' | 'rideAndBoat' | 'science';

export type HomeStackParams = {
  HomeOverview: undefined;
  Hub: { hub: HubName };
};

export type TabParams = {
  Home: NavigatorScreenParams<HomeStackParams> | undefined;
  /** `layers` replaces the chosen layers. `amenity` keeps only the places that have it. */
  Map: { layers: PlaceType[]; amenity?: string; view?: 'map' | 'list' } | undefined;
  Wallet: undefined;
  /** Replaces both the chosen activity and the search text. */
  Laws: { activity?: LawActivity; query?: string } | undefined;
  Account: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  CourseParams &
  LawParams &
  MapParams &
  PlaceParams &
  ScienceParams &
  StoreParams &
  TaggingParams &
  VehicleParams &
  WalletParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges the declarations
    interface RootParamList extends RootParams {}
  }
}
