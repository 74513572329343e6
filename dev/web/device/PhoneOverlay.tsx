import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { create } from 'zustand';
import { fetchPreviewStatus } from '../controls/previewApi';
import './phoneOverlay.css';

const BANNER_VISIBLE_MS = 3500;

interface Banner {
  title: string;
  body: string;
}

const useBanner = create<{ banner: Banner | null }>(() => ({ banner: null }));

/** Stands in for what the phone's system would show: a notification, the dialer, a share sheet. */
export function showSystemBanner(banner: Banner): void {
  useBanner.setState({ banner });
  setTimeout(() => {
    if (useBanner.getState().banner === banner) useBanner.setState({ banner: null });
  }, BANNER_VISIBLE_MS);
}

export function PhoneOverlay() {
  const { banner } = useBanner();
  const [hasSample, setHasSample] = useState(false);

  useEffect(() => {
    fetchPreviewStatus().then(
      status => setHasSample(status.hasSample),
      () => {},
    );
  }, []);

  // The text is CSS content, so that tests which look for the app's text never match it.
  return createPortal(
    <div aria-hidden>
      {hasSample && <div className="sample-mark" />}
      {banner && (
        <div className="system-banner" data-title={banner.title} data-body={banner.body} />
      )}
    </div>,
    document.body,
  );
}
