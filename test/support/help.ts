import type { RequestInput } from '@lintel/core/contract/api';
import type { HelpRequest } from '@lintel/core/contract/help';
import type { HelpStatus } from '@lintel/core/rules/help-status';
import type { ApiClient } from './api-client';

export const HELP_FIELDS = {
  category: 'maintenance',
  location: 'Floor 2 kitchen',
  description: 'Tap keeps dripping',
};

export function fileHelpRequest(
  user: ApiClient,
  buildingId: string,
  fields: Partial<RequestInput<'createHelpRequest'>> = {},
) {
  return user.call('createHelpRequest', { buildingId, ...HELP_FIELDS, ...fields });
}

export function getRequestScope({ id, buildingId }: HelpRequest) {
  return { buildingId, requestId: id };
}

export function setHelpStatus(
  user: ApiClient,
  request: HelpRequest,
  status: HelpStatus,
  note?: string,
) {
  return user.call('updateHelpRequest', { ...getRequestScope(request), status, note });
}

export async function resolveHelpRequest(manager: ApiClient, request: HelpRequest) {
  await setHelpStatus(manager, request, 'in_progress');
  return setHelpStatus(manager, request, 'resolved');
}
