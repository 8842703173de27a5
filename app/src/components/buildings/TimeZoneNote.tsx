import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../stores/building';
import { sizes } from '../../theme/metrics';
import { differsFromDeviceTime, formatTimeZone } from '../../utils/time-zones';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Names the building's time zone if the device's clock differs from it at any of `instants`. */
export function TimeZoneNote({ instants }: { instants: Date[] }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  if (!instants.some((instant) => differsFromDeviceTime(timezone, instant))) return null;
  return (
    <Row gap="xs">
      <Icon name="globe-outline" color="secondary" size={sizes.iconSmall} />
      <Text variant="detail">
        {t('buildings.timeZoneNote', { timeZone: formatTimeZone(timezone) })}
      </Text>
    </Row>
  );
}
