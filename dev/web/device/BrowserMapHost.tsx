import { useEffect, useImperativeHandle, useRef } from 'react';
import type { MapHostProps } from '../../../src/device/Device';

/** Shows the same page as the phone's web view, in an iframe. */
export function BrowserMapHost({ ref, accessibilityLabel, onMessage, onCrash }: MapHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: message => frameRef.current?.contentWindow?.postMessage(message, location.origin),
  }));

  useEffect(() => {
    function receiveMessage({ source, data }: MessageEvent<unknown>): void {
      if (source === frameRef.current?.contentWindow && typeof data === 'string') onMessage(data);
    }
    addEventListener('message', receiveMessage);
    return () => removeEventListener('message', receiveMessage);
  }, [onMessage]);

  /** An iframe has no error event: it loads the browser's error page instead. */
  function checkLoadedPage(): void {
    if (!frameRef.current?.contentDocument?.getElementById('map')) onCrash();
  }

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      src="/map/index.html"
      onLoad={checkLoadedPage}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
