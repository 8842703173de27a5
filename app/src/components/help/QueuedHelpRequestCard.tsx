import type { ReactNode } from 'react';
import type { QueuedHelpRequest } from '../../services/help';
import { PhotoTiles } from '../media/PhotoTiles';
import { OutboxStatus } from '../outbox/OutboxStatus';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { getHelpSummary } from './help-summary';

export function QueuedHelpRequestCard({ item }: { item: QueuedHelpRequest }): ReactNode {
  return (
    <Card>
      <ItemSummary {...getHelpSummary(item.payload)} />
      {item.files.length > 0 && <PhotoTiles sources={item.files} />}
      <OutboxStatus item={item} />
    </Card>
  );
}
