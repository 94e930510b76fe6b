import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, createStyles, spacing, textVariants } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useFieldStyles } from './Field';
import { useInputColors } from './useInputColors';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Text before the value, such as a currency symbol. */
  prefix?: string;
  /** An `IconButton` after the value. */
  action?: ReactNode;
  isInvalid?: boolean;
}

/** A bordered text input without a visible label, as used for search. Forms use `TextField`. */
export function Input({ icon, prefix, action, isInvalid, onFocus, onBlur, ...props }: InputProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.control,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      {prefix ? (
        <Text variant="input" color="textSecondary">
          {prefix}
        </Text>
      ) : null}
      <TextInput
        {...inputColors}
        // iOS scrolls the page to a multiline input's caret only if the input itself cannot scroll.
        scrollEnabled={!props.multiline}
        {...props}
        style={[styles.input, props.multiline && styles.multiline]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, paddingVertical: spacing.md, textAlignVertical: 'top' },
  action: { marginRight: -spacing.sm },
}));
