export function TestPaymentSheet() {
  return null;
}
