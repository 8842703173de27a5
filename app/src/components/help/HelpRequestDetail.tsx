import type { HelpRequest } from '@lintel/core/contract/help';
import {
  getReopenDeadline,
  listAllowedStatuses,
  type HelpStatus,
} from '@lintel/core/rules/help-status';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { sizes } from '../../theme/metrics';
import { formatDateAndTime } from '../../utils/format-time';
import { UserAvatar } from '../accounts/UserAvatar';
import { PhotoTiles } from '../media/PhotoTiles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ItemSummary } from '../ui/ItemSummary';
import { Section } from '../ui/Section';
import { SplitColumns } from '../ui/SplitColumns';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AssigneeField } from './AssigneeField';
import { HelpTimeline } from './HelpTimeline';
import { RequesterParkingRow } from './RequesterParkingRow';
import { StatusChangeSheet } from './StatusChangeSheet';

interface HelpRequestDetailProps {
  request: HelpRequest;
  /** Puts the progress beside the request on a wide screen. */
  isFullWidth?: boolean;
}

export function HelpRequestDetail({ request, isFullWidth }: HelpRequestDetailProps): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const { role, timezone } = useBuilding();
  const now = useNow();
  const [targetStatus, setTargetStatus] = useState<HelpStatus>();
  const isManager = role === 'manager';
  const allowedStatuses = listAllowedStatuses(request, { userId, isManager }, now);
  const { requesterName, requesterPhotoUrl, location, description, photoUrls, resolvedAt } =
    request;

  const Columns = isFullWidth ? SplitColumns : Column;

  return (
    <Columns>
      <>
        <Section title={t('help.detail.problem')}>
          <Card>
            {request.userId !== userId && (
              <ItemSummary
                leading={
                  <UserAvatar user={{ displayName: requesterName, photoUrl: requesterPhotoUrl }} />
                }
                title={requesterName}
                detail={t(`help.categories.${request.category}`)}
              />
            )}
            <Text selectable variant="prose" color={description ? 'text' : 'secondary'}>
              {description || t('help.erasedText')}
            </Text>
            {photoUrls.length > 0 && <PhotoTiles sources={photoUrls} />}
            {location !== '' && (
              <Row gap="xs">
                <Icon name="location-outline" color="secondary" size={sizes.iconSmall} />
                <Column fills>
                  <Text variant="detail">{location}</Text>
                </Column>
              </Row>
            )}
          </Card>
        </Section>
        {isManager && request.category === 'other' && <RequesterParkingRow request={request} />}
        {isManager && request.status !== 'closed' && <AssigneeField request={request} />}
        {allowedStatuses.map((status) => (
          <Button
            key={status}
            variant={status === 'open' || status === 'closed' ? 'outline' : 'primary'}
            label={t(`help.change.${status}.action`)}
            onPress={() => setTargetStatus(status)}
          />
        ))}
        {allowedStatuses.includes('open') && resolvedAt !== null && (
          <Text variant="detail" isCentered>
            {t('help.detail.reopenUntil', {
              deadline: formatDateAndTime(getReopenDeadline(resolvedAt), timezone),
            })}
          </Text>
        )}
        {targetStatus && (
          <StatusChangeSheet
            request={request}
            status={targetStatus}
            onClose={() => setTargetStatus(undefined)}
          />
        )}
      </>
      <Section title={t('help.detail.progress')}>
        <Card>
          <HelpTimeline request={request} />
        </Card>
      </Section>
    </Columns>
  );
}
