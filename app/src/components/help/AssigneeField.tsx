import type { HelpRequest } from '@lintel/core/contract/help';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { updateHelpRequest, useHelpAssignees } from '../../services/help';
import { QueryContent } from '../layout/QueryContent';
import { SelectField } from '../ui/SelectField';

export function AssigneeField({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useTranslation();
  const { id: requestId, buildingId } = request;
  const query = useHelpAssignees(buildingId);
  const assignment = useAction((userId: string) =>
    updateHelpRequest({ buildingId, requestId, assigneeId: userId || null }),
  );

  return (
    <QueryContent query={query} skeletonRowCount={1}>
      {({ assignees }) => (
        <SelectField
          showsChevron
          label={t('help.detail.assignee')}
          options={[
            { value: '', label: t('help.detail.nobody') },
            ...assignees.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
          ]}
          value={request.assigneeId ?? ''}
          onChange={assignment.run}
        />
      )}
    </QueryContent>
  );
}
