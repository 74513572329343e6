export function NewStockingsNotice() {
  return null;
}
