export function PendingOrderNotice() {
  return null;
}
