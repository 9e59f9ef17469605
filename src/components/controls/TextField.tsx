import { type ComponentType, createContext, type ReactNode, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { AppText } from '~/components/AppText';
import { Column } from '~/components/layout/Column';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS, SIZE, SPACE } from '~/theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES } from '~/theme/typography';
import { useColors } from '~/theme/useColors';
import { FieldError } from './FieldError';

/** A bottom sheet provides its own input, which moves the sheet above the keyboard. */
export const TextInputContext = createContext<ComponentType<TextInputProps>>(TextInput);

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactNode {
  const Input = useContext(TextInputContext);
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column gap="xs">
      <AppText variant="label" color="secondaryText" aria-hidden style={styles.label}>
        {label}
      </AppText>
      <Input
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE.text}
        placeholderTextColor={colors.secondaryText}
        style={[styles.input, error ? styles.invalid : null]}
        {...props}
      />
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  label: { paddingHorizontal: SPACE.xxs },
  input: {
    ...TEXT_STYLES.body,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    color: colors.text,
  },
  invalid: { borderColor: colors.error },
}));
