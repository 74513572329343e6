import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AccountScreen } from '../screens/account/AccountScreen';
import { LawsScreen } from '../screens/laws/LawsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import { HomeStack } from './HomeStack';
import { renderInErrorBoundary } from './renderInErrorBoundary';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      backBehavior="history"
      detachInactiveScreens
      screenLayout={renderInErrorBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeStack} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="Laws" component={LawsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
