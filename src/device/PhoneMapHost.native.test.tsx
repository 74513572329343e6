import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, NativeModules, Platform } from 'react-native';
import { describeOnPlatform } from '../../test/native/describeOnPlatform';
import { PhoneMapHost } from './PhoneMapHost';

const ref = createRef();
const onMessage = jest.fn();
const onCrash = jest.fn();
const mockPostMessage = jest.fn();

jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand: (_view, command, args) => command === 'postMessage' && mockPostMessage(...args),
}));

const getNativeProps = () => screen.getByLabelText('Map').props;

function emitNativeEvent(propName: string, nativeEvent: object) {
  const event = { nativeEvent, persist() {}, isDefaultPrevented: () => false };
  act(() => getNativeProps()[propName](event));
}

beforeEach(() => {
  render(<PhoneMapHost {...{ ref, onMessage, onCrash }} accessibilityLabel="Map" />);
});

test('a message reaches the page', () => {
  ref.current.postMessage('{"type":"zoom"}');
  expect(mockPostMessage).toHaveBeenCalledWith('{"type":"zoom"}');
});

test("the page's message reaches onMessage", () => {
  emitNativeEvent('onMessage', { data: '{"type":"ready"}' });
  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each([
  'onLoadingError',
  Platform.select({ ios: 'onContentProcessDidTerminate', android: 'onRenderProcessGone' }),
])('%s calls onCrash', propName => {
  emitNativeEvent(propName, {});
  expect(onCrash).toHaveBeenCalledTimes(1);
});

test.each([
  ['file:///Pinewater.app/map/index.html', true],
  ['file:///Pinewater.app/Info.plist', false],
  ['https://site.example/map/index.html', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  emitNativeEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 7 });
  const { shouldStartLoadWithLockIdentifier } = NativeModules.RNCWebViewModule;
  expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

describeOnPlatform('ios', () => {
  test('the page may read the whole map directory', () => {
    expect(getNativeProps()).toMatchObject({
      newSource: { uri: 'map/index.html' },
      allowingReadAccessToURL: 'map',
    });
  });
});

describeOnPlatform('android', () => {
  test('the page loads from the assets without file access', () => {
    expect(getNativeProps()).toMatchObject({
      newSource: { uri: 'file:///android_asset/map/index.html' },
      allowFileAccess: false,
    });
  });
});
