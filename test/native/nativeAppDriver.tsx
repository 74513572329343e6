import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { residentLogin, TEST_PASSWORD } from '../../dev/sample/testLogins';
import { TabBar } from '../../src/navigation/TabBar';

export const waitOptions = { timeout: 60_000 };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index.js');
const [appName, getRootComponent] = registerComponent.mock.calls[0];

export const registeredAppName = appName;

async function waitUntilLoaded() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  await waitFor(() => {
    expect(client.isFetching() + client.isMutating()).toBe(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  }, waitOptions);
}

/** Renders the component that index.js registers. Storage survives from an earlier launch. */
export async function launchApp() {
  const RootComponent = getRootComponent();
  await renderAsync(<RootComponent />);
  await screen.findAllByRole('tab', {}, waitOptions);
  await waitUntilLoaded();
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await waitUntilLoaded();
}

export function getRootNavigation() {
  return screen.UNSAFE_getByType(TabBar).props.navigation.getParent();
}

export async function openScreen(routeName: string, params?: object) {
  await act(async () => getRootNavigation().navigate(routeName, params));
  await waitUntilLoaded();
}

export async function signInAsResident() {
  await openScreen('SignIn', { email: residentLogin.email });
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(getRootNavigation().getState().index).toBe(0), waitOptions);
  await waitUntilLoaded();
}

export function emitDeviceEvent(eventName: string, payload?: object) {
  return act(async () => DeviceEventEmitter.emit(eventName, payload));
}

/** The strings outside a `<Text>`, which a browser shows but a phone rejects. */
export function findUnwrappedStrings(node = screen.toJSON()): string[] {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  const children = Array.isArray(node) ? node : (node.children ?? []);
  return children.flatMap(child => findUnwrappedStrings(child));
}
