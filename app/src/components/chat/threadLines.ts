import type { Message } from '@matchmaking/contract';
import dayjs from 'dayjs';
import type { QueuedMessage } from '../../services/outbox/entries';

export interface ThreadLine {
  key: string;
  body: string;
  at: string;
  /** Absent on the other side's messages. */
  delivery?: 'waiting' | 'sent' | 'read' | 'refused';
  queued?: QueuedMessage;
  startsDay: boolean;
}

/** A thread, newest first. The server's order stands, and whatever is still queued comes after it. */
export function threadLines(
  myProfileId: string,
  messages: readonly Message[],
  queue: readonly QueuedMessage[],
): ThreadLine[] {
  // My own lines go by their client id, which they have before the server takes them.
  const delivered = messages.map(({ id, clientId, body, sentAt: at, readAt, senderProfileId }) =>
    senderProfileId === myProfileId
      ? { key: clientId, body, at, delivery: readAt ? ('read' as const) : ('sent' as const) }
      : { key: id, body, at },
  );
  const taken = new Set(delivered.map(({ key }) => key));
  const waiting = queue
    .filter(({ id }) => !taken.has(id))
    .map((queued) => ({
      key: queued.id,
      body: queued.body,
      at: queued.queuedAt,
      delivery: queued.status === 'refused' ? ('refused' as const) : ('waiting' as const),
      queued,
    }));
  return [...waiting.reverse(), ...delivered].map((line, index, lines) => {
    const earlier = lines[index + 1];
    return { ...line, startsDay: !earlier || dayjs(line.at).isAfter(earlier.at, 'day') };
  });
}
