import type { ReactNode } from 'react';
import type { QueuedHelpRequest } from '../../services/help';
import { OutboxStatus } from '../outbox/OutboxStatus';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { createHelpSummary } from './help-summary';

interface QueuedHelpRequestCardProps {
  item: QueuedHelpRequest;
  /** Home leaves them out, which keeps the gallery out of the web app's first script. */
  photos?: ReactNode;
}

export function QueuedHelpRequestCard({ item, photos }: QueuedHelpRequestCardProps): ReactNode {
  return (
    <Card>
      <ItemSummary {...createHelpSummary(item.payload)} />
      {photos}
      <OutboxStatus item={item} />
    </Card>
  );
}
