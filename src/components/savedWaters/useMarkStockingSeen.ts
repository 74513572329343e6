import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../hooks/useServices';

/** Opening a water's page takes its new stocking off Home. */
export function useMarkStockingSeen(placeId: string): void {
  const { markStockingsSeen } = useServices().savedWaters;
  useFocusEffect(
    useCallback(() => {
      // After a failed write the stocking merely stays on Home.
      markStockingsSeen([placeId]).catch(() => {});
    }, [markStockingsSeen, placeId]),
  );
}
