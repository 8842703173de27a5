import type { ReactNode } from 'react';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useFontScale } from '../../theme/useFontScale';
import type { ChoiceProps, Option } from './choice';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceTilesProps<Value> extends ChoiceProps<Value> {
  /** An option without an icon shows its value instead. */
  options: (Option<Value> & { icon?: IconName })[];
  /** At the default text size. Tiles that do not fit wrap to the next line. */
  minTileWidth?: number;
}

const DEFAULT_MIN_TILE_WIDTH = 80;

/** One choice among a few, as equal tiles. */
export function ChoiceTiles<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  minTileWidth = DEFAULT_MIN_TILE_WIDTH,
}: ChoiceTilesProps<Value>): ReactNode {
  const styles = useStyles();
  const flexBasis = minTileWidth * useFontScale();
  return (
    <Row gap="sm" align="stretch" wraps role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.icon ? option.label : `${option.value} ${option.label}`}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
          >
            {option.icon ? (
              <Icon name={option.icon} color={color} size={sizes.iconLarge} />
            ) : (
              <Text variant="figure" color={color}>
                {option.value}
              </Text>
            )}
            <Text variant="captionStrong" color={isSelected ? 'accent' : 'secondary'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
}));
