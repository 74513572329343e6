import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { TabParams } from './routes';

/** Returns a function that closes every stacked screen and shows a tab. */
export function useOpenTab(): (target: NavigatorScreenParams<TabParams>) => void {
  const navigation = useNavigation();
  return target => navigation.navigate('Tabs', target, { pop: true });
}
