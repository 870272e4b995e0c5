import { api } from '@matchmaking/contract';
import { readCache, readKey } from '../src/services/api/readCache';
import { storeMessage, storeReadReceipt } from '../src/services/chatCache';

const key = [...readKey(api.messages, { params: { id: 'chat' } }), 'paged'];
const message = (seq, senderProfileId = 'me') => ({
  id: `m${seq}`,
  conversationId: 'chat',
  seq,
  senderProfileId,
  readAt: null,
});
const thread = () => readCache.getQueryData(key).pages.flatMap((page) => page.items);

beforeEach(() =>
  readCache.setQueryData(key, { pages: [{ items: [message(1)], nextCursor: null }], pageParams: [''] }),
);

test("messages join a thread once each, in the server's order", () => {
  [3, 2, 3].forEach((seq) => storeMessage(message(seq)));
  expect(thread().map(({ seq }) => seq)).toEqual([3, 2, 1]);
});

test("a read receipt covers the sender's messages up to the one named", () => {
  [message(2, 'them'), message(3), message(4)].forEach(storeMessage);
  storeReadReceipt({ conversationId: 'chat', messageId: 'm3' });
  expect(
    thread()
      .filter(({ readAt }) => readAt)
      .map(({ seq }) => seq),
  ).toEqual([3, 1]);
});
