import { accountMessages } from '../accounts/messages';
import { courseMessages } from '../courses/messages';
import { placeMessages } from '../places/messages';
import { scienceMessages } from '../science/messages';
import { storeMessages } from '../store/messages';
import { tagMessages } from '../tags/messages';
import { vehicleMessages } from '../vehicles/messages';
import { commonMessages } from './commonMessages';

/** i18next resources for every rule code. The app and the server word a violation identically. */
export const ruleMessages = {
  ...commonMessages,
  ...accountMessages,
  ...courseMessages,
  ...placeMessages,
  ...scienceMessages,
  ...storeMessages,
  ...tagMessages,
  ...vehicleMessages,
} as const;
