import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';

/** The large radio cards of the tagging form. */
export const choiceStyles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.positive, backgroundColor: colors.deepGreen },
});
