import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Stack';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { TextLink, type LinkAction } from './TextLink';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** The label is then given to screen readers only. */
  hidesLabel?: boolean;
  labelAction?: LinkAction;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** The height of an empty multiline field. */
  minLineCount?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hidesLabel,
  labelAction,
  icon,
  error,
  hint,
  minLineCount,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Column gap="sm">
      {!hidesLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          // Phones ignore `aria-invalid` and `aria-describedby`.
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            minLineCount !== undefined && {
              minHeight: minLineCount * typography.body.lineHeight + 2 * spacing.md,
            },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            isPlain
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {/* After the input, so that Tab moves from the previous field straight to this one. */}
      {labelAction && (
        <View style={styles.labelAction}>
          <TextLink {...labelAction} />
        </View>
      )}
      <FieldMessage id={messageId} error={error} hint={hint} />
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentWash}` },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - spacing.xs,
    paddingHorizontal: spacing.xxs,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.control, paddingVertical: spacing.md, verticalAlign: 'top' },
  labelAction: { position: 'absolute', top: -spacing.md, right: 0, paddingVertical: spacing.md },
}));
