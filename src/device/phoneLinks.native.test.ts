import { Linking, Platform } from 'react-native';
import { phoneLinks } from './phoneLinks';

test("directions open in the platform's maps app", async () => {
  await phoneLinks.openDirections({ lat: 44.04, lng: -70.36, name: 'Range Pond (Lower) & Dam' });
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=44.04,-70.36',
      android: 'geo:0,0?q=44.04,-70.36(Range%20Pond%20%28Lower%29%20%26%20Dam)',
    }),
  );
});

test('a link that no app handles rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await expect(phoneLinks.openUrl('tel:2075550100')).rejects.toThrow('No Activity found');
});
