import { formatMoney } from '../../domain/format/formatNumber';
import { formatOrderNumber } from '../../domain/store/order';
import { PAYMENT_RETURN_URL } from '../../domain/store/paymentNotice';
import type { PaymentResult } from '../../src/device/Pay';
import { testCards } from './testCards';

/** The cashier's schema restricts each value to characters that need no HTML escaping. */
export interface PaymentLink {
  orderId: string;
  amount: number;
  signature: string;
}

const STYLE = `
  body { margin: 0; background: #f4f1ea; color: #1a1e16; font: 16px/1.4 system-ui, sans-serif; }
  main { max-width: 420px; margin: auto; padding: 48px 20px; text-align: center; }
  h1 { margin: 0; font-size: 18px; }
  .amount { margin: 16px 0 0; font-size: 44px; font-weight: 700; }
  form { display: grid; gap: 12px; margin: 28px 0 12px; }
  button { padding: 16px; border: 0; border-radius: 10px; color: #fff; font: 700 16px system-ui; }
  .good { background: #4a6741; }
  .declined { background: #9b2f27; }
  a { display: block; padding: 12px; color: #015a8f; }`;

export function buildReturnUrl(orderId: string, result: PaymentResult): string {
  return `${PAYMENT_RETURN_URL}?orderId=${orderId}&result=${result}`;
}

export function renderPaymentPage({ orderId, amount, signature }: PaymentLink): string {
  const query = `orderId=${orderId}&amount=${amount}&signature=${signature}`;
  const buttons = testCards.map(
    ({ id, label }) => `<button class="${id}" formaction="?${query}&card=${id}">${label}</button>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test payment page</title>
<style>${STYLE}</style>
<main>
  <h1>Test payment page</h1>
  <p class="amount">${formatMoney(amount)}</p>
  <p>Order ${formatOrderNumber(orderId)}. No money moves.</p>
  <form method="post" enctype="text/plain">${buttons.join('')}</form>
  <a href="${buildReturnUrl(orderId, 'cancelled')}">Cancel and return to Pinewater</a>
</main>
</html>`;
}
