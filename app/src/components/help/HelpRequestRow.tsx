import type { HelpRequest } from '@lintel/core/contract/help';
import type { ReactNode } from 'react';
import { navigateTo } from '../../services/navigation';
import { GroupRow } from '../ui/RowGroup';
import { createHelpSummary } from './help-summary';
import { HelpStatusPill } from './HelpStatusPill';

export function HelpRequestRow({ request }: { request: HelpRequest }): ReactNode {
  return (
    <GroupRow
      {...createHelpSummary(request)}
      trailing={<HelpStatusPill status={request.status} />}
      onPress={() => navigateTo('HelpRequest', { requestId: request.id })}
    />
  );
}
