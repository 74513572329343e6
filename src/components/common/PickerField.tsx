import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { inputStyles } from './inputStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like a field and opens a picker. */
export function PickerField({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const shownText = value ?? placeholder ?? '';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={t('common.labelledValue', { label: fieldProps.label, value: shownText })}
        onPress={onPress}
        style={[inputStyles.box, styles.box, Boolean(fieldProps.error) && inputStyles.invalidBox]}
      >
        {icon && <Icon name={icon} />}
        <Text color={value ? 'text' : 'hint'} style={styles.value}>
          {shownText}
        </Text>
        <Icon name="chevron-down" color="hint" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.largeTouchTarget,
    padding: 12,
  },
  // With `flex: 1`, Yoga would leave the text out of the field's intrinsic width.
  value: { flexShrink: 1, marginRight: 'auto' },
});
