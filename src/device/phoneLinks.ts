import { Linking, Platform } from 'react-native';
import type { LinkAdapter } from './Device';

/** Parentheses delimit the label of a `geo:` URL, and `encodeURIComponent` leaves them as they are. */
function encodeGeoLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

export const phoneLinks: LinkAdapter = {
  async openDirections({ lat, lng, name }) {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:0,0?q=${lat},${lng}(${encodeGeoLabel(name)})`,
    );
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),
};
