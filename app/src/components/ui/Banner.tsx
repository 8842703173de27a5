import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextLink, type LinkAction } from './TextLink';
import { usePhoneAnnouncement } from './usePhoneAnnouncement';

interface BannerProps {
  /** Without text, nothing is rendered. */
  text: string | undefined;
  tone?: Tone;
  icon?: IconName;
  action?: LinkAction;
}

export function Banner({
  text,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  usePhoneAnnouncement(tone === 'danger' ? text : undefined);
  if (!text) return null;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="sm"
      style={[styles.banner, { backgroundColor: colors[`${tone}Wash`] }]}
    >
      <Icon name={icon} color={tone} />
      <Column fills>
        <Text variant="label" color={tone}>
          {text}
        </Text>
      </Column>
      {action && <TextLink {...action} tone={tone} isUnderlined />}
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.md, borderRadius: radii.control } });
