import type { RequestInput, ResponseBody } from '@lintel/core/contract/api';
import type { Building } from '@lintel/core/contract/buildings';
import type { HelpRequest, HelpRequestFields } from '@lintel/core/contract/help';
import type { Page } from '@lintel/core/contract/schemas';
import type { HelpStatus } from '@lintel/core/rules/help-status';
import { isActiveManager } from '@lintel/core/rules/membership-rules';
import {
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { getCurrentUserId } from '../stores/session';
import { showToast } from '../stores/toast';
import { callApi } from './client/api';
import { usePagedQuery, type PagedQuery } from './client/pagination';
import { invalidateQueries, MEMORY_ONLY, queryClient } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';
import type { LocalFile } from './files';
import { reloadHome } from './home-cache';
import { defineOutboxKind, useOutboxItems, type OutboxItem } from './outbox/queue';

type HelpPayload = HelpRequestFields & { buildingId: string };

/** A request that the server has not acknowledged yet. */
export type QueuedHelpRequest = OutboxItem<HelpPayload>;

type CountFilter = Omit<RequestInput<'countHelpRequests'>, 'buildingId'>;
export type HelpQueueFilter = CountFilter & { status: HelpStatus };

type RequestPages = InfiniteData<Page<HelpRequest>>;

const EMPTY_PAGES: RequestPages = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

function getHelpKey(buildingId: string, ...parts: unknown[]): QueryKey {
  return getBuildingKey(buildingId, 'help', ...parts);
}

function reloadHelpRequests({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getHelpKey(buildingId));
}

function prependRequest({ pages, pageParams }: RequestPages, request: HelpRequest): RequestPages {
  return {
    pageParams,
    pages: pages.map((page, pageIndex) => {
      const otherItems = page.items.filter(({ id }) => id !== request.id);
      return { ...page, items: pageIndex === 0 ? [request, ...otherItems] : otherItems };
    }),
  };
}

const helpOutbox = defineOutboxKind<HelpPayload>({
  name: 'help-request',
  purpose: 'photo',
  sendItem: async ({ id, payload, fileUrls }) => {
    const request = await callApi('createHelpRequest', { ...payload, id, photoUrls: fileUrls });
    const queryKey = getHelpKey(request.buildingId, 'mine');
    queryClient.setQueryData<RequestPages>(queryKey, (pages = EMPTY_PAGES) =>
      prependRequest(pages, request),
    );
    showToast(t('help.form.sent'));
    void reloadHelpRequests(request);
    // Otherwise the request would be missing from Home between the outbox and the next reload.
    await reloadHome(request);
  },
});

export function queueHelpRequest(
  buildingId: string,
  fields: HelpRequestFields,
  photos: LocalFile[],
): void {
  helpOutbox.enqueue({ buildingId, payload: { ...fields, buildingId }, files: photos });
}

/** The queued requests that are not among `storedRequests` yet, newest first. */
export function useQueuedHelpRequests(
  buildingId: string,
  storedRequests: HelpRequest[] = [],
): QueuedHelpRequest[] {
  return useOutboxItems(helpOutbox, buildingId)
    .filter((item) => !storedRequests.some(({ id }) => id === item.id))
    .reverse();
}

export function useMyHelpRequests(buildingId: string): PagedQuery<HelpRequest> {
  return usePagedQuery({
    queryKey: getHelpKey(buildingId, 'mine'),
    fetchPage: (cursor) => callApi('listHelpRequests', { buildingId, requester: 'me', cursor }),
  });
}

export function useHelpQueue(buildingId: string, filter: HelpQueueFilter): PagedQuery<HelpRequest> {
  return usePagedQuery({
    queryKey: getHelpKey(buildingId, 'queue', filter),
    fetchPage: (cursor) => callApi('listHelpRequests', { buildingId, ...filter, cursor }),
    // Other people's requests are not stored on the device.
    meta: MEMORY_ONLY,
  });
}

export function useHelpRequest(building: Building, requestId: string): UseQueryResult<HelpRequest> {
  const queryKey = getHelpKey(building.id, 'detail', requestId);
  const isOwnRequest =
    queryClient.getQueryData<HelpRequest>(queryKey)?.userId === getCurrentUserId();
  return useQuery({
    queryKey,
    queryFn: () => callApi('getHelpRequest', { buildingId: building.id, requestId }),
    meta: isActiveManager(building) && !isOwnRequest ? MEMORY_ONLY : undefined,
  });
}

/** Caches requests that another call returned, so that they open at once and offline. */
export function storeHelpRequests(requests: HelpRequest[]): void {
  for (const request of requests) {
    queryClient.setQueryData(getHelpKey(request.buildingId, 'detail', request.id), request);
  }
}

/** Has no data for an employee. */
export function useHelpRequestCounts(
  building: Building,
  filter: CountFilter = {},
): UseQueryResult<ResponseBody<'countHelpRequests'>> {
  return useQuery({
    queryKey: getHelpKey(building.id, 'counts', building.role, filter),
    queryFn: () => callApi('countHelpRequests', { buildingId: building.id, ...filter }),
    enabled: isActiveManager(building),
  });
}

export function useOpenHelpRequestCount(building: Building): number | undefined {
  return useHelpRequestCounts(building).data?.open;
}

export function useHelpAssignees(
  buildingId: string,
): UseQueryResult<ResponseBody<'listHelpAssignees'>> {
  return useQuery({
    queryKey: getHelpKey(buildingId, 'assignees'),
    queryFn: () => callApi('listHelpAssignees', { buildingId }),
    meta: MEMORY_ONLY,
  });
}

export async function updateHelpRequest(input: RequestInput<'updateHelpRequest'>): Promise<void> {
  await callApi('updateHelpRequest', input);
  await reloadHelpRequests(input);
}

export const helpEventHandlers: EventHandlers = {
  'help-requests:changed': reloadHelpRequests,
  // A change of role adds or removes an assignee.
  'members:changed': reloadHelpRequests,
};
