import Share from 'react-native-share';
import type { Device } from './Device';

export const openShareSheet: Device['share'] = async ({ title, message }) => {
  await Share.open({ title, subject: title, message, failOnCancel: false });
};
