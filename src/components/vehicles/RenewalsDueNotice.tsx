export function RenewalsDueNotice() {
  return null;
}
