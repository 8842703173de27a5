import type { SocketEventName } from '@lintel/core/contract/api';
import type { Database } from '../context';
import { findMessages } from '../domains/chat/queries/messages';
import type { Audience } from './audience';

export interface EventEnvelope {
  audience: Audience;
  name: SocketEventName;
  payload: object;
}

function getMessageId({ payload }: EventEnvelope): string {
  return (payload as { id: string }).id;
}

/** Replaces the id of each `message:new` with its message, in one query. */
export async function loadPayloads(
  db: Database,
  events: EventEnvelope[],
): Promise<EventEnvelope[]> {
  const messageIds = events.filter(({ name }) => name === 'message:new').map(getMessageId);
  const messageById = await findMessages(db, messageIds);
  return events.flatMap((event) => {
    if (event.name !== 'message:new') return event;
    const message = messageById.get(getMessageId(event));
    return message ? { ...event, payload: message } : [];
  });
}
