import { test } from '../support/browserTest';
import { captureScreen } from './captureScreen';

test('home', async ({ app, page }) => {
  await app.open();
  await captureScreen(page, 'home-guest');
});
