import { useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { typography } from '../../theme/typography';
import { joinDetails } from '../../utils/text';
import type { SelectFieldProps } from './choice';
import { FieldTile } from './FieldTile';

const SELECT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
  appearance: 'none',
  fontSize: typography.input.fontSize,
};

/** A transparent `<select>` over the tile provides the browser's own list and keyboard handling. */
export function SelectField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  placeholder = '',
  showsChevron,
}: SelectFieldProps<Value>): ReactNode {
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <View style={styles.container}>
      <FieldTile
        label={label}
        value={selectedOption?.label ?? placeholder}
        showsChevron={showsChevron}
        isFocused={isFocused}
      />
      <select
        aria-label={label}
        value={value}
        style={{ ...SELECT_STYLE, colorScheme: scheme }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChange={(event) => {
          const option = options.find(
            (candidate) => String(candidate.value) === event.target.value,
          );
          if (option) onChange(option.value);
        }}
      >
        {!selectedOption && (
          <option hidden value={value}>
            {placeholder}
          </option>
        )}
        {/* Keyed by index, because another date changes the value of every time. */}
        {options.map((option, index) => (
          <option key={index} value={option.value}>
            {joinDetails(option.label, option.detail)}
          </option>
        ))}
      </select>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
