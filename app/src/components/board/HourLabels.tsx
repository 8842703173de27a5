import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBuilding } from '../../stores/building';
import { typography } from '../../theme/typography';
import { useFontScale } from '../../theme/useFontScale';
import { formatTime } from '../../utils/format-time';
import { Text } from '../ui/Text';
import { getOffset, type BoardAxis } from './board-geometry';

/** Fits "10:00 AM" at the default text size. */
const LABEL_WIDTH = 56;

/** Labels every hour for which there is room. Blocks state their own times to screen readers. */
export function HourLabels({ axis }: { axis: BoardAxis }): ReactNode {
  const { timezone } = useBuilding();
  const fontScale = useFontScale();
  const labelWidth = LABEL_WIDTH * fontScale;
  const stride = Math.ceil((axis.hourStarts.length * labelWidth) / axis.width);
  const hours = axis.hourStarts.filter(
    (hour, index) => index % stride === 0 && getOffset(axis, hour) + labelWidth <= axis.width,
  );
  return (
    <View
      aria-hidden
      style={{ width: axis.width, height: typography.caption.lineHeight * fontScale }}
    >
      {hours.map((hour) => (
        <Text
          key={hour.getTime()}
          variant="caption"
          style={[styles.label, { left: getOffset(axis, hour) }]}
        >
          {formatTime(hour, timezone)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
