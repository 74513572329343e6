export function StockedNearYou() {
  return null;
}
