import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { defineStyles, mapToStyles } from '../../theme/define-styles';
import {
  MAX_FONT_SCALE,
  maxFontScaleByVariant,
  typography,
  type TextVariant,
} from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  headingLevel?: 1 | 2 | 3;
}

const SECONDARY_VARIANTS: TextVariant[] = ['detail', 'caption', 'overline'];

export function Text({
  variant = 'body',
  color,
  isCentered,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useTextColorStyles();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScaleByVariant[variant] ?? MAX_FONT_SCALE}
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        colorStyles[colorName],
        style,
      ]}
      {...props}
    />
  );
}

const useTextColorStyles = defineStyles(({ colors }) =>
  mapToStyles(colors, (color) => ({ color })),
);

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
