import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, floatingShadow, radii, sizes } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';
import { Row } from './Row';

const MAX_QUERY_LENGTH = 100;

interface SearchBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Glass with a shadow, for use over the map. */
  isFloating?: boolean;
  isLarge?: boolean;
}

export function SearchBox({ label, isFloating, isLarge, ...inputProps }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <Row
      gap={0}
      style={[inputStyles.box, styles.box, isFloating && styles.floating, isLarge && styles.large]}
    >
      <Icon name="magnify" color="hint" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        {...inputProps}
        style={inputStyles.text}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="hint"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 12 },
  large: { minHeight: sizes.largeTouchTarget },
  floating: { borderRadius: radii.panel, backgroundColor: colors.glass, ...floatingShadow },
});
