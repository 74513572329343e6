import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';

/** Asks for notification permission once a decal is on screen, where its purpose is evident. */
export function useRenewalReminders(hasDecal: boolean): void {
  const { vehicles } = useServices();
  useEffect(() => {
    if (hasDecal) vehicles.enableReminders();
  }, [hasDecal, vehicles]);
}
