import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { getVersion } from 'react-native-device-info';
import { API_URL } from '../config/apiUrl';
import { createPhoneConnection } from './createPhoneConnection';
import { createPhoneNotifications } from './createPhoneNotifications';
import type { Device } from './Device';
import { openShareSheet } from './openShareSheet';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { phoneFiles } from './phoneFiles';
import { phoneLifecycle } from './phoneLifecycle';
import { phoneLinks } from './phoneLinks';
import { phoneLocation } from './phoneLocation';
import { PhoneMapHost } from './PhoneMapHost';
import { phonePay } from './phonePay';
import { phonePhotos } from './phonePhotos';
import { phoneSecrets } from './phoneSecrets';

export function createPhoneDevice(): Device {
  return {
    appVersion: getVersion(),
    getCurrentTime: () => new Date(),
    http: axios.create({ baseURL: API_URL }),
    storage: createAsyncStorage('pinewater'),
    files: phoneFiles,
    secrets: phoneSecrets,
    connection: createPhoneConnection(),
    lifecycle: phoneLifecycle,
    location: phoneLocation,
    photos: phonePhotos,
    notifications: createPhoneNotifications(),
    links: phoneLinks,
    share: openShareSheet,
    pay: phonePay,
    DateTimePicker: PhoneDateTimePicker,
    MapHost: PhoneMapHost,
  };
}
