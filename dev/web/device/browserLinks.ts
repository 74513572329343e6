import { formatPosition } from '../../../domain/format/formatNumber';
import type { LinkAdapter } from '../../../src/device/Device';
import { appendToLog } from './deviceLog';
import { showSystemBanner } from './PhoneOverlay';

async function reportHandOff(url: string, title: string, body = url): Promise<void> {
  appendToLog('openedUrls', url);
  showSystemBanner({ title, body });
}

export const browserLinks: LinkAdapter = {
  openDirections: destination =>
    reportHandOff(
      `geo:${destination.lat},${destination.lng}`,
      'A phone opens its maps app',
      `${destination.name} (${formatPosition(destination)})`,
    ),
  openUrl: url => reportHandOff(url, 'A phone opens this link'),
  openSettings: () =>
    reportHandOff('app-settings:', 'A phone opens its settings', 'Here, use the preview controls.'),
};
