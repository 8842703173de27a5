import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { typography } from '../../theme/typography';
import type { DateFieldProps } from './date-field-props';
import { useTileStyles } from './FieldTile';
import { Text } from './Text';

const INPUT_STYLE: CSSProperties = {
  fontFamily: typography.strong.fontFamily,
  fontSize: typography.input.fontSize,
  width: '100%',
  // The negative margin gives the input a full touch target without making the tile taller.
  position: 'relative',
  marginBlock: -spacing.md,
  paddingBlock: spacing.md,
  paddingInline: 0,
  border: 0,
  outline: 0,
  background: 'none',
};

export function DateField({
  label,
  value,
  minDate = '2000-01-01',
  onChange,
}: DateFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useTileStyles();
  // Set while the field has focus, because typing passes through incomplete dates.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <View style={[styles.tile, draft !== null && styles.focused]}>
      <Text variant="caption" aria-hidden>
        {label}
      </Text>
      <input
        type="date"
        aria-label={label}
        required
        min={minDate}
        max="2999-12-31"
        value={draft ?? value}
        style={{ ...INPUT_STYLE, color: colors.text, colorScheme: scheme }}
        onFocus={() => setDraft(value)}
        onBlur={() => setDraft(null)}
        onChange={({ target }) => {
          setDraft(target.value);
          if (target.validity.valid) onChange(target.value);
        }}
      />
    </View>
  );
}
