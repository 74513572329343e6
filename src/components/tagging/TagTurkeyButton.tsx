export function TagTurkeyButton() {
  return null;
}
