import { Linking } from 'react-native';
import { createPay } from './createPay';
import { phoneLifecycle } from './phoneLifecycle';
import { phoneLinks } from './phoneLinks';

export const phonePay = createPay({
  openUrl: phoneLinks.openUrl,
  subscribeToForeground: phoneLifecycle.subscribe,
  subscribeToLinks(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
});
