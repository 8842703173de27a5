import type { InboxNotification } from '@lintel/core/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { openNotification } from '../../services/notifications';
import { useBuilding } from '../../stores/building';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { formatTime } from '../../utils/format-time';
import { describeNotification } from '../../utils/notification-text';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CategoryIcon } from './CategoryIcon';

export function NotificationCard({ notification }: { notification: InboxNotification }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const building = useBuilding();
  const opening = useAction(openNotification);

  const { title, body } = describeNotification(notification);
  const isUnread = notification.readAt === null;
  const time = formatTime(new Date(notification.createdAt), building.timezone);
  const otherBuildingName = notification.buildingId !== building.id && notification.buildingName;

  return (
    <Card
      accessibilityLabel={joinDetails(
        isUnread && t('notifications.unread'),
        title,
        body,
        otherBuildingName,
        time,
      )}
      onPress={() => opening.run(notification)}
    >
      <Row align="flex-start">
        <CategoryIcon category={notification.category} />
        <Column gap="xxs" fills>
          <Text variant="strong" color={isUnread ? 'text' : 'secondary'}>
            {title}
          </Text>
          <Text variant="detail">{body}</Text>
          {otherBuildingName && (
            <Text variant="captionStrong" color="accent" numberOfLines={1}>
              {otherBuildingName}
            </Text>
          )}
        </Column>
        <Column gap="sm" align="flex-end" style={styles.status}>
          <Text variant="caption">{time}</Text>
          {isUnread && <View style={styles.unreadDot} />}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  status: { paddingTop: spacing.xxs },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
