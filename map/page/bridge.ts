import type { AppMessage, PageMessage } from '../protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/** The host is a web view, or else a parent frame of the same origin. */
export function sendMessage(message: PageMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else if (window.parent !== window) window.parent.postMessage(json, '/');
}

export function subscribeToMessages(listener: (message: AppMessage) => void): void {
  function receiveMessage(event: Event): void {
    const { data, source } = event as MessageEvent<unknown>;
    // A web view's events have no source.
    const isFromHost = source === null || source === window.parent;
    if (isFromHost && typeof data === 'string') listener(JSON.parse(data) as AppMessage);
  }
  // react-native-webview dispatches on `window` on iOS, and on `document` on Android.
  window.addEventListener('message', receiveMessage);
  document.addEventListener('message', receiveMessage);
}
