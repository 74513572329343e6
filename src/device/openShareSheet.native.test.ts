import { NativeModules } from 'react-native';
import { openShareSheet } from './openShareSheet';

const receipt = { title: 'Receipt', message: 'Fishing license, $26.00' };

test('the title and the message reach the share sheet', async () => {
  NativeModules.RNShare.open.mockResolvedValue({ success: true, message: 'mail' });
  await openShareSheet(receipt);
  expect(NativeModules.RNShare.open).toHaveBeenCalledWith(expect.objectContaining(receipt));
});

test('a cancel resolves', async () => {
  NativeModules.RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(openShareSheet(receipt)).resolves.toBeUndefined();
});
