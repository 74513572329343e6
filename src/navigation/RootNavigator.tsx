import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { accountScreens } from '../screens/account/registry';
import { courseScreens } from '../screens/courses/registry';
import { lawScreens } from '../screens/laws/registry';
import { mapScreens } from '../screens/map/registry';
import { placeScreens } from '../screens/place/registry';
import { scienceScreens } from '../screens/science/registry';
import { storeScreens } from '../screens/store/registry';
import { taggingScreens } from '../screens/tagging/registry';
import { vehicleScreens } from '../screens/vehicles/registry';
import { walletScreens } from '../screens/wallet/registry';
import { colors } from '../theme';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';
import { useUserChangeKey } from './useUserChangeKey';

const Stack = createNativeStackNavigator<RootParams>();

// Each registry has checked its screens' props against their routes.
const featureScreens = Object.entries({
  ...accountScreens,
  ...courseScreens,
  ...lawScreens,
  ...mapScreens,
  ...placeScreens,
  ...scienceScreens,
  ...storeScreens,
  ...taggingScreens,
  ...vehicleScreens,
  ...walletScreens,
}) as [keyof RootParams, ComponentType][];

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.card },
};

export function RootNavigator() {
  const { session } = useServices();
  const navigationRef = useNavigationContainerRef<RootParams>();
  const stackOptions = useStackOptions();
  const userChangeKey = useUserChangeKey();
  const [isReady, setIsReady] = useState(false);
  const expiryCount = useStore(session.expiryCount);

  // The 401 of the first sync can arrive before the navigator is ready.
  useEffect(() => {
    if (isReady && expiryCount > 0) navigationRef.navigate('SignIn');
  }, [expiryCount, isReady, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group navigationKey={userChangeKey}>
          {featureScreens.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
