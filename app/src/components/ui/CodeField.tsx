import { useRef, type ReactNode } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { typography } from '../../theme/typography';
import { FieldMessage } from './FieldMessage';
import { Column } from './Stack';
import { Text } from './Text';

// Long enough for a pasted code with spaces around and between its digits.
const MAX_CELL_LENGTH = 32;
// A larger digit does not fit its cell.
const MAX_FONT_SCALE = 1.4;

interface CodeFieldProps {
  label: string;
  length: number;
  value: string;
  onChange(code: string): void;
  error?: string;
}

/** One cell per digit. The library's own handlers lose a pasted code, so both are replaced. */
export function CodeField({ label, length, value, onChange, error }: CodeFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<OtpTextInput>(null);

  function getFocusedIndex(): number {
    return inputRef.current?.state.focusedInput ?? 0;
  }

  function getEditedCode(index: number, cellDigits: string): string {
    // Unless it was selected, the cell's old digit is still beside the new ones.
    const hasOldDigit = cellDigits.length > 1 && cellDigits.length !== length;
    const typedDigits = hasOldDigit ? cellDigits.replace(value.charAt(index), '') : cellDigits;
    if (typedDigits.length >= length) return typedDigits.slice(-length);
    // Typing on after a rejected code starts the next attempt.
    const isAfterRejectedCode = Boolean(error) && value.length === length && index === length - 1;
    if (isAfterRejectedCode && typedDigits) return typedDigits;
    return (value.slice(0, index) + typedDigits + value.slice(index + 1)).slice(0, length);
  }

  function replaceFocusedCell(cellText: string): void {
    inputRef.current?.setValue(getEditedCode(getFocusedIndex(), cellText.replace(/\D/g, '')));
  }

  function deleteFromEmptyCell({ nativeEvent }: TextInputKeyPressEvent): void {
    if (nativeEvent.key === 'Backspace' && getFocusedIndex() >= value.length) {
      inputRef.current?.setValue(value.slice(0, -1));
    }
  }

  function reportCode(code: string): void {
    inputRef.current?.inputs[Math.min(code.length, length - 1)]?.focus();
    onChange(code);
  }

  return (
    <Column gap="sm">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <OtpTextInput
        ref={inputRef}
        aria-label={label}
        inputCount={length}
        maxLength={MAX_CELL_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        tintColor={colors.accent}
        offTintColor={error ? colors.danger : colors.fieldBorder}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
        onChangeText={replaceFocusedCell}
        onKeyPress={deleteFromEmptyCell}
        handleTextChange={reportCode}
      />
      <FieldMessage error={error} />
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  cells: { gap: spacing.xs },
  cell: {
    fontFamily: typography.heading.fontFamily,
    fontWeight: 'normal',
    flex: 1,
    minWidth: 0,
    height: sizes.control,
    margin: 0,
    padding: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: radii.control,
    outlineColor: colors.accent,
    color: colors.text,
    backgroundColor: colors.card,
  },
}));
