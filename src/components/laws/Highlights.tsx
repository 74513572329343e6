import { StyleSheet, Text as NativeText } from 'react-native';
import { splitHighlights } from '../../../domain/laws/highlights';
import { colors, fonts } from '../../theme';

/** The content of a `Text`, with the words that a search matched marked. */
export function Highlights({ text, prefixes }: { text: string; prefixes: readonly string[] }) {
  return splitHighlights(text, prefixes).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} testID="highlight" style={styles.match}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: fonts.bold, color: colors.page, backgroundColor: colors.caution },
});
