import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../../theme/useFontScale';
import { useLayout } from '../../theme/useLayout';
import { Card } from './Card';
import { IconTile, type IconTileProps } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Two cards of this total width fit an icon beside "200/200", at the default text size. */
const MIN_ICON_WIDTH = 350;

interface FigureCardProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  value: string;
  /** Continues `value` as one phrase: "64%", "of room hours booked". */
  label: string;
}

export function FigureCard({ icon, tone, value, label }: FigureCardProps): ReactNode {
  const showsIcon = useLayout().contentWidth / useFontScale() >= MIN_ICON_WIDTH;
  return (
    <Card style={styles.card}>
      <Row accessible>
        {showsIcon && <IconTile icon={icon} tone={tone} />}
        <Column gap="none" fills>
          <Text variant="heading">{value}</Text>
          <Text variant="detail">{label}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
