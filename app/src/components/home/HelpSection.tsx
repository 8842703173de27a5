import type { HelpRequest } from '@lintel/core/contract/help';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedHelpRequests } from '../../services/help';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { HelpRequestRow } from '../help/HelpRequestRow';
import { QueuedHelpRequestCard } from '../help/QueuedHelpRequestCard';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

/** The user's unresolved requests, below those that are still in the outbox. */
export function HelpSection({ requests = [] }: { requests: HelpRequest[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const queuedItems = useQueuedHelpRequests(useBuilding().id, requests);
  if (requests.length + queuedItems.length === 0) return null;

  return (
    <Section
      title={t('home.help.title')}
      action={{ label: t('home.help.action'), onPress: () => navigateTo('HelpRequests') }}
    >
      {queuedItems.map((item) => (
        <QueuedHelpRequestCard key={item.id} item={item} />
      ))}
      {requests.length > 0 && (
        <RowGroup>
          {requests.map((request) => (
            <HelpRequestRow key={request.id} request={request} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
