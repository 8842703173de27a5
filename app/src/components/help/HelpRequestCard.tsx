import type { HelpRequest } from '@lintel/core/contract/help';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimestamp } from '../../hooks/useTimestamp';
import { navigateTo } from '../../services/navigation';
import { useUser } from '../../stores/session';
import { getFirstName, joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createHelpSummary } from './help-summary';
import { HelpStatusPill } from './HelpStatusPill';

interface HelpRequestCardProps {
  request: HelpRequest;
  isSelected?: boolean;
  onPress?(): void;
}

export function HelpRequestCard({ request, isSelected, onPress }: HelpRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const timestamp = useTimestamp(request.createdAt);
  const { userId, requesterName, assigneeName } = request;
  const openRequest = (): void => navigateTo('HelpRequest', { requestId: request.id });
  return (
    <Card fills isHighlighted={isSelected} onPress={onPress ?? openRequest}>
      <ItemSummary {...createHelpSummary(request)} />
      <Row>
        <Column fills>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(
              timestamp,
              userId !== user.id && requesterName,
              assigneeName && t('help.detail.assigned', { name: getFirstName(assigneeName) }),
            )}
          </Text>
        </Column>
        <HelpStatusPill status={request.status} />
      </Row>
    </Card>
  );
}
