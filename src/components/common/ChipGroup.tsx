import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';
import type { SingleChoiceProps } from './SingleChoiceProps';

interface ChipGroupProps<Value> extends SingleChoiceProps<Value> {
  /** One sideways-scrolling line that reaches the screen's edges, instead of wrapping lines. */
  scrolls?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: ChipGroupProps<Value>) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, !scrolls && styles.wrapping]}>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.betweenChips },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollerContent: { paddingHorizontal: spacing.gutter },
});
