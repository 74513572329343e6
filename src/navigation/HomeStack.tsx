import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HomeScreen } from '../screens/home/HomeScreen';
import { HubScreen } from '../screens/home/HubScreen';
import type { HomeStackParams } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<HomeStackParams>();

/** Hubs stay inside the Home tab, so that going back from the Map or Laws tab returns to the hub. */
export function HomeStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="HomeOverview" component={HomeScreen} />
      <Stack.Screen name="Hub" component={HubScreen} />
    </Stack.Navigator>
  );
}
