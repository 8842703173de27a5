import { escapeIdentifier, type Pool, type PoolClient } from 'pg';

// Text messages of any length over LISTEN and NOTIFY. A message is sent as the notifications
// `<number of chunks that follow>:<chunk>`, which PostgreSQL delivers together and in order.

/** NOTIFY rejects payloads of 8,000 bytes or more, and a code point has up to four. */
const CHUNK_PATTERN = /.{1,1990}/gsu;

export async function notifyChannel(pool: Pool, channel: string, message: string): Promise<void> {
  const chunks = message.match(CHUNK_PATTERN) ?? [];
  const payloads = chunks.map((chunk, index) => `${chunks.length - index - 1}:${chunk}`);
  await pool.query({
    name: 'notify_channel',
    text: 'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
    values: [channel, payloads],
  });
}

export async function listenToChannel(
  client: PoolClient,
  channel: string,
  onMessage: (message: string) => void,
): Promise<void> {
  const chunks: string[] = [];
  client.on('notification', ({ payload = '' }) => {
    chunks.push(payload.slice(payload.indexOf(':') + 1));
    if (payload.startsWith('0:')) onMessage(chunks.splice(0).join(''));
  });
  await client.query(`LISTEN ${escapeIdentifier(channel)}`);
}
