import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { IconTile, type IconTileProps } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface FigureCardProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  value: string;
  /** Continues `value` as one phrase: "64%", "of room hours booked". */
  label: string;
  /** For a card that is too narrow for both the icon and the value. */
  hidesIcon?: boolean;
}

export function FigureCard({ icon, tone, value, label, hidesIcon }: FigureCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row accessible>
        {!hidesIcon && <IconTile icon={icon} tone={tone} />}
        <Column gap="none" fills>
          <Text variant="heading">{value}</Text>
          <Text variant="detail">{label}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
