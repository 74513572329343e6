import { useTranslation } from 'react-i18next';
import type { Device, LinkAdapter } from '../device/Device';
import { useServices } from './useServices';

/** Hand-offs to other apps. A failure shows as a toast. */
export function useExternalActions() {
  const { t } = useTranslation();
  const { device, toast } = useServices();

  function reportFailure(action: Promise<void>): void {
    action.catch(() => toast.setState({ message: t('common.noAppForAction') }));
  }

  return {
    openDirections: (destination: Parameters<LinkAdapter['openDirections']>[0]) =>
      reportFailure(device.links.openDirections(destination)),
    /** Dials the first number in `phone`, without any extension. */
    dialPhone(phone: string) {
      const digits = /\+?\d[\d\s().-]*/.exec(phone)?.[0].replace(/[^\d+]/g, '') ?? '';
      reportFailure(device.links.openUrl(`tel:${digits}`));
    },
    composeEmail: (address: string) =>
      reportFailure(device.links.openUrl(`mailto:${encodeURI(address)}`)),
    openSettings: () => reportFailure(device.links.openSettings()),
    shareText: (content: Parameters<Device['share']>[0]) => reportFailure(device.share(content)),
  };
}
