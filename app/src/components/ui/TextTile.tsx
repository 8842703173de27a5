import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { sizes, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { useTileStyles } from './FieldTile';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

/** A text input in the shape of a `FieldTile`, for an optional value in a row of pickers. */
export function TextTile({
  label,
  ...inputProps
}: { label: string } & Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'>): ReactNode {
  const tileStyles = useTileStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[tileStyles.tile, isFocused && tileStyles.focused]}>
      <Text variant="caption" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        style={[styles.input, Boolean(inputProps.value) && styles.filled]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // The negative margin gives the input a full touch target without making the tile taller.
  input: {
    ...typography.input,
    position: 'relative',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  filled: { fontFamily: typography.strong.fontFamily },
}));
