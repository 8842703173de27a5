import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ItemSummaryProps {
  title: string;
  detail?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The line that cards and rows share: an icon or avatar, a title over a detail, and a status. */
export function ItemSummary({
  title,
  detail,
  titleColor,
  leading,
  trailing,
}: ItemSummaryProps): ReactNode {
  return (
    <Row>
      {leading}
      <Column gap="none" fills>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Column>
      {trailing && (
        <Row gap="sm" style={styles.trailing}>
          {trailing}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ trailing: { maxWidth: '55%' } });
