import { readFileSync } from 'node:fs';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { PAYMENT_RETURN_URL } from '../../domain/store/paymentNotice';
import { phonePay } from './phonePay';

const order = {
  id: 'order-1',
  total: 2600,
  paymentUrl: 'https://pay.example/checkout?orderId=order-1',
  fetchStatus: async () => 'paid',
};

test('the return link ends the payment', async () => {
  const result = phonePay(order);
  expect(Linking.openURL).toHaveBeenCalledWith(order.paymentUrl);
  DeviceEventEmitter.emit('url', { url: `${PAYMENT_RETURN_URL}?orderId=order-1&result=paid` });
  expect(await result).toBe('paid');
});

test('a return to the foreground ends the payment', async () => {
  const result = phonePay(order);
  DeviceEventEmitter.emit('appStateChange', 'background');
  DeviceEventEmitter.emit('appStateChange', 'active');
  expect(await result).toBe('paid');
});

test("the native project registers the return link's scheme", () => {
  const [scheme] = PAYMENT_RETURN_URL.split(':');
  const [path, expectedText] = Platform.select({
    ios: ['ios/Pinewater/Info.plist', `<string>${scheme}</string>`],
    android: ['android/app/src/main/AndroidManifest.xml', `android:scheme="${scheme}"`],
  });
  expect(readFileSync(path, 'utf8')).toContain(expectedText);
});
