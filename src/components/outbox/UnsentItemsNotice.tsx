export function UnsentItemsNotice() {
  return null;
}
