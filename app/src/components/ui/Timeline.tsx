import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface TimelineProps {
  steps: { title: string; detail?: string; note?: string | null }[];
  /** The steps before it are shown as completed. */
  currentIndex: number;
}

export function Timeline({ steps, currentIndex }: TimelineProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ title, detail, note }, index) => {
        const isCompleted = index < currentIndex;
        const isCurrent = index === currentIndex;
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch" aria-current={isCurrent && 'step'}>
            <Column gap="none" align="center">
              <View
                style={[styles.dot, isCompleted && styles.completed, isCurrent && styles.current]}
              >
                {isCompleted && <Icon name="checkmark" color="onAccent" size={sizes.iconSmall} />}
              </View>
              {hasNextStep && <View style={styles.line} />}
            </Column>
            <Column gap="none" fills style={hasNextStep && styles.spaced}>
              <Text variant="strong">{title}</Text>
              {Boolean(detail) && <Text variant="detail">{detail}</Text>}
              {Boolean(note) && (
                <View style={styles.note}>
                  <Text selectable color="accent">
                    {note}
                  </Text>
                </View>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  dot: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.busy,
    borderRadius: radii.pill,
  },
  completed: { borderColor: colors.success, backgroundColor: colors.success },
  current: { borderWidth: 6, borderColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  note: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentWash,
  },
  spaced: { paddingBottom: spacing.lg },
}));
