import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { useMapChoices } from './useMapChoices';
import type { MapResults } from './useMapResults';

/** A ref for a list that returns to its start when the user changes what it lists. */
export function useScrollReset({ area, origin }: MapResults) {
  const listRef = useRef<FlatList<PlaceMatch>>(null);
  const { choices } = useMapChoices();
  const followsDevice = area.isAroundOrigin && origin?.source === 'device';
  const chosenCenter = followsDevice ? null : area.center;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [choices, chosenCenter]);
  return listRef;
}
