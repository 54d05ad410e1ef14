import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

/**
 * A labelled text input of a `useSchemaForm` form. Return moves to the field named `nextField`, or
 * submits when there is none. `children` go under the field.
 */
export function FormField(props) {
  const { form, name, label, hint, prefix, nextField, isSecret, children, ...inputProps } = props;
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const returnKeyProps = !inputProps.multiline && {
    enterKeyHint: nextField ? 'next' : 'done',
    submitBehavior: 'submit',
    onSubmitEditing: () => (nextField ? form.setFocus(nextField) : form.submit()),
  };

  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, fieldState.error && styles.invalid]}>
        {prefix && <AppText color="secondaryText">{prefix}</AppText>}
        <AppTextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          secureTextEntry={isSecret && !isRevealed}
          style={[!isSecret && styles.input, inputProps.multiline && styles.multilineInput]}
          {...returnKeyProps}
          {...inputProps}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            size="md"
            color="secondaryText"
            label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={fieldState.error?.message} />
      {hint && !fieldState.error && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  container: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    paddingLeft: sizes.cardPadding,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.errorText },
  input: { paddingRight: sizes.cardPadding },
  multilineInput: {
    minHeight: 1.5 * sizes.field,
    maxHeight: 3 * sizes.field,
    paddingVertical: sizes.cardPadding,
    textAlignVertical: 'top',
  },
});
