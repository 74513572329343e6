import { EventEmitter } from 'node:events';
import { createPay } from '../../src/device/createPay';

/** Submits the test payment page's form, as a tap on `cardLabel` does. Returns the return link. */
export async function submitPaymentPage(paymentUrl: string, cardLabel = 'Good test card') {
  const html = await (await fetch(paymentUrl)).text();
  const [, formAction] = new RegExp(`formaction="([^"]+)">${cardLabel}`).exec(html);
  const response = await fetch(new URL(formAction, paymentUrl), {
    method: 'POST',
    body: '',
    redirect: 'manual',
  });
  return response.headers.get('location');
}

/**
 * The phone's real `pay`. `visitPage` plays the user in the browser, and resolves to the link that
 * they follow back, or to nothing when they return by hand.
 */
export function createPayWithBrowser(visitPage: (paymentUrl: string) => Promise<string | void>) {
  const events = new EventEmitter();
  const createSubscriber = (eventName: string) => listener => {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  };
  return createPay({
    subscribeToLinks: createSubscriber('link'),
    subscribeToForeground: createSubscriber('foreground'),
    async openUrl(url) {
      events.emit('foreground', false);
      void visitPage(url).then(returnLink => {
        events.emit('foreground', true);
        if (returnLink) events.emit('link', returnLink);
      });
    },
  });
}
