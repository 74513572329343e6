import { StyleSheet } from 'react-native';
import { colors, fonts, radii } from '../../theme';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.negative },
  text: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 12,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
