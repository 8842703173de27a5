import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useFontScale } from '../../theme/useFontScale';
import { Row } from './Stack';
import { Text } from './Text';

/** At the default text size. */
const MAX_LINE_COUNT = 2;

export interface ItemSummaryProps {
  title: string;
  detail?: string;
  /** A detail on which a decision depends. Unlike `detail`, it is never truncated. */
  fullDetail?: ReactNode;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The line that cards and rows share: an icon or avatar, a title over a detail, and a status. */
export function ItemSummary({
  title,
  detail,
  fullDetail,
  titleColor,
  leading,
  trailing,
}: ItemSummaryProps): ReactNode {
  const maxLineCount = Math.round(MAX_LINE_COUNT * useFontScale());
  // An e-mail address has no space at which it could wrap.
  const detailLineCount = detail?.includes(' ') ? maxLineCount : 1;
  return (
    <Row>
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="strong" color={titleColor} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="detail" numberOfLines={detailLineCount}>
              {detail}
            </Text>
          )}
          {Boolean(fullDetail) && <Text variant="detail">{fullDetail}</Text>}
        </View>
        {trailing && (
          <Row gap="sm" style={styles.trailing}>
            {trailing}
          </Row>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // A status that would leave the text less than this moves below it.
  text: { flexGrow: 1, flexBasis: '45%' },
  trailing: { maxWidth: '100%' },
});
