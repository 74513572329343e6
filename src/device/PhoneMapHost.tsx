import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MapHostProps } from './Device';

const MAP_DIRECTORY = 'map';
const PAGE_PATH = `${MAP_DIRECTORY}/index.html`;

/** iOS resolves a relative path against the app bundle. */
const pageSource = {
  uri: Platform.OS === 'ios' ? PAGE_PATH : `file:///android_asset/${PAGE_PATH}`,
};

/** The web view hands a URL outside this list to the browser, without consulting `isMapPage`. */
const ALL_ORIGINS = ['*'];

function isMapPage({ url }: { url: string }): boolean {
  return url.startsWith('file://') && url.endsWith(`/${PAGE_PATH}`);
}

export function PhoneMapHost({ ref, accessibilityLabel, onMessage, onCrash }: MapHostProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    postMessage: message => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      source={pageSource}
      allowingReadAccessToURL={MAP_DIRECTORY}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isMapPage}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onCrash}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
      textZoom={100}
      setBuiltInZoomControls={false}
      scrollEnabled={false}
      overScrollMode="never"
      nestedScrollEnabled
      automaticallyAdjustContentInsets={false}
    />
  );
}
