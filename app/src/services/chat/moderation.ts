import type { RequestInput } from '@lintel/core/contract/api';
import type { Building } from '@lintel/core/contract/buildings';
import type { ChatMember, Message } from '@lintel/core/contract/chat';
import type { MessageReport } from '@lintel/core/contract/chat-moderation';
import type { ReportReason } from '@lintel/core/rules/chat-rules';
import { isActiveManager } from '@lintel/core/rules/membership-rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../client/api';
import { fetchAllPages } from '../client/pagination';
import { invalidateQueries, MEMORY_ONLY } from '../client/query-client';
import { getBuildingKey } from '../client/query-keys';
import type { EventHandlers } from '../client/socket';

export function reloadModeration({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getBuildingKey(buildingId, 'moderation'));
}

/** Has no data for an employee. */
export function useMessageReports(building: Building): UseQueryResult<MessageReport[]> {
  const buildingId = building.id;
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'moderation', 'reports', building.role),
    queryFn: () => fetchAllPages((cursor) => callApi('listMessageReports', { buildingId, cursor })),
    enabled: isActiveManager(building),
    // A report can quote other people's direct messages.
    meta: MEMORY_ONLY,
  });
}

export function useReportCount(building: Building): number | undefined {
  return useMessageReports(building).data?.length;
}

/** Has no data for an employee. */
export function useMutedMembers(building: Building): UseQueryResult<ChatMember[]> {
  const buildingId = building.id;
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'moderation', 'mutes', building.role),
    queryFn: () => fetchAllPages((cursor) => callApi('listMutedMembers', { buildingId, cursor })),
    enabled: isActiveManager(building),
    meta: MEMORY_ONLY,
  });
}

export async function reportMessage(
  { id, buildingId, conversationId }: Message,
  reason: ReportReason,
): Promise<void> {
  await callApi('reportMessage', { buildingId, conversationId, messageId: id, reason });
}

export async function dismissMessageReports({ id, buildingId }: Message): Promise<void> {
  await callApi('dismissMessageReports', { buildingId, messageId: id });
  await reloadModeration({ buildingId });
}

export async function setMemberMuted(input: RequestInput<'setMemberMuted'>): Promise<void> {
  await callApi('setMemberMuted', input);
  await reloadModeration(input);
}

export const moderationEventHandlers: EventHandlers = { 'moderation:changed': reloadModeration };
