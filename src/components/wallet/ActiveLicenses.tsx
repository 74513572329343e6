export function ActiveLicenses() {
  return null;
}
