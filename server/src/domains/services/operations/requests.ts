import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type {
  ServiceRequestRecord,
  ServiceRequestScope,
} from '@lintel/core/contract/service-requests';
import type { serviceNotificationKinds } from '@lintel/core/notifications/kinds/services';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../../context';
import { insertIdempotently } from '../../../db/idempotent-insert';
import { targetManagers, targetUsers } from '../../../socket/audience';
import { lockActiveUser } from '../../accounts/queries';
import { retractNotification, retractNotifications } from '../../notifications/operations/inbox';
import { sendNotification } from '../../notifications/operations/send-notification';
import { getServiceRequest, isOpenRequest } from '../queries/requests';
import { getService } from '../queries/services';
import { serviceRequests, type ServiceRequestRow } from '../tables';

type RequestChange = keyof typeof serviceNotificationKinds;
type Outcome = Pick<ServiceRequestRow, 'status' | 'declined' | 'reply'>;

function publishRequestChange(
  { publishEvent }: Transaction,
  { buildingId, userId }: ServiceRequestRow,
): void {
  publishEvent(targetManagers(buildingId), 'services:changed', { buildingId });
  publishEvent(targetUsers([userId]), 'services:changed', { buildingId });
}

/** Publishes the change, notifies the other side, and returns the request as it now is. */
async function propagateRequestChange(
  transaction: Transaction,
  caller: MemberCaller,
  row: ServiceRequestRow,
  kind: RequestChange,
): Promise<ServiceRequestRecord> {
  const request = await getServiceRequest(transaction.db, row.id);
  const isManagerAction = request.status === 'done' || request.declined;
  publishRequestChange(transaction, row);
  await sendNotification(transaction, {
    id: row.notificationId,
    kind,
    facts: { serviceName: request.serviceName },
    buildingId: row.buildingId,
    to: isManagerAction ? [row.userId] : 'managers',
    actorId: caller.userId,
  });
  return request;
}

/** A repeat of `id` returns the stored request, even if the service has been deactivated since. */
export async function createServiceRequest(
  transaction: Transaction,
  caller: MemberCaller,
  { id = randomUUID(), buildingId, serviceId, text }: ParsedInput<'createServiceRequest'>,
): Promise<ServiceRequestRecord> {
  const { db, clock } = transaction;
  const { userId } = caller;
  await lockActiveUser(db, userId);
  const service = await getService(db, buildingId, serviceId);
  const request = { id, buildingId, serviceId, userId, text, createdAt: clock.now() };
  const { row, isRetry } = await insertIdempotently(db, serviceRequests, request, [
    'serviceId',
    'userId',
  ]);
  if (isRetry) return getServiceRequest(db, id);
  if (!service.active || !service.acceptsRequests) {
    throw new ApiError('requests_not_accepted', `Service ${serviceId} does not accept requests`);
  }
  return propagateRequestChange(transaction, caller, row, 'service_requested');
}

/** A repeat with the same outcome changes nothing. */
async function recordOutcome(
  transaction: Transaction,
  caller: MemberCaller,
  { buildingId, requestId, requesterId }: ServiceRequestScope & { requesterId?: string },
  { kind, ...outcome }: Outcome & { kind: RequestChange },
): Promise<ServiceRequestRecord> {
  const { db } = transaction;
  const condition = and(
    eq(serviceRequests.id, requestId),
    eq(serviceRequests.buildingId, buildingId),
    requesterId ? eq(serviceRequests.userId, requesterId) : undefined,
  );
  const [row] = await db.select().from(serviceRequests).where(condition).for('update');
  if (!row) {
    throw new ApiError('not_found', `No accessible service request has the id ${requestId}`);
  }

  if (row.status !== 'open') {
    const { status, declined, reply } = outcome;
    const isRepeat = row.status === status && row.declined === declined && row.reply === reply;
    if (isRepeat) return getServiceRequest(db, requestId);
    throw new ApiError('service_request_closed', `Service request ${requestId} is ${row.status}`);
  }
  await db.update(serviceRequests).set(outcome).where(condition);
  await retractNotification(transaction, row.notificationId);
  return propagateRequestChange(transaction, caller, row, kind);
}

export function cancelServiceRequest(
  transaction: Transaction,
  caller: MemberCaller,
  scope: ServiceRequestScope,
): Promise<ServiceRequestRecord> {
  return recordOutcome(
    transaction,
    caller,
    { ...scope, requesterId: caller.userId },
    { kind: 'service_request_cancelled', status: 'cancelled', declined: false, reply: null },
  );
}

export function closeServiceRequest(
  transaction: Transaction,
  caller: MemberCaller,
  { status, reply, ...scope }: ParsedInput<'closeServiceRequest'>,
): Promise<ServiceRequestRecord> {
  const declined = status === 'cancelled';
  const kind = declined ? 'service_request_declined' : 'service_request_done';
  return recordOutcome(transaction, caller, scope, {
    kind,
    status,
    declined,
    reply: reply || null,
  });
}

/** Cancels the user's open requests in every building. */
export async function cancelUserServiceRequests(
  transaction: Transaction,
  { userId }: { userId: string },
): Promise<void> {
  const rows = await transaction.db
    .update(serviceRequests)
    .set({ status: 'cancelled' })
    .where(and(eq(serviceRequests.userId, userId), isOpenRequest))
    .returning();
  const notificationIds = rows.map((row) => row.notificationId);
  await retractNotifications(transaction, notificationIds);
  for (const row of rows) publishRequestChange(transaction, row);
}
