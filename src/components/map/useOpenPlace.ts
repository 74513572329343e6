import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParams } from '../../navigation/routes';

/** Pushes, so that one place's page can open another's. */
export function useOpenPlace(): (placeId: string) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootParams>>();
  return placeId => {
    // The second press of a double tap arrives after the first has moved the focus.
    if (navigation.isFocused()) navigation.push('PlaceDetail', { placeId });
  };
}
