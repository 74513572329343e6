import { useEffect } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { spacing } from '../../../theme';
import type { MapResults } from '../useMapResults';
import { useScrollReset } from '../useScrollReset';
import { TrayCard } from './TrayCard';

const MAX_CARD_WIDTH = 340;
const CARD_GAP = 8;
/** How much of the next card shows, as the cue to scroll. */
const NEXT_CARD_VISIBLE_WIDTH = 14;

export interface TrayCardsProps {
  results: MapResults;
  /** Called with the place whose card the user has scrolled to, and with null on unmount. */
  onSelectPlace(placeId: string | null): void;
}

export function TrayCards({ results, onSelectPlace }: TrayCardsProps) {
  const listRef = useScrollReset(results);
  const availableWidth = useWindowDimensions().width - spacing.mapInset - CARD_GAP;
  const cardWidth = Math.min(MAX_CARD_WIDTH, availableWidth - NEXT_CARD_VISIBLE_WIDTH);
  const snapInterval = cardWidth + CARD_GAP;

  useEffect(() => () => onSelectPlace(null), [onSelectPlace]);

  function selectLeadingCard({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / snapInterval);
    onSelectPlace(results.matches[index]?.place.id ?? null);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={results.matches}
      keyExtractor={match => match.place.id}
      renderItem={({ item }) => <TrayCard match={item} width={cardWidth} />}
      initialNumToRender={3}
      windowSize={5}
      snapToInterval={snapInterval}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onScroll={selectLeadingCard}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP, paddingHorizontal: spacing.mapInset },
});
