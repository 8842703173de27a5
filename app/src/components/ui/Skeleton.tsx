import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Card } from './Card';
import { Column, Row } from './Stack';

/** Placeholder cards for content that is loading. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.tile} />
            <Column gap="sm" fills>
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  line: {
    width: '70%',
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  shortLine: { width: '40%', backgroundColor: colors.track },
}));
