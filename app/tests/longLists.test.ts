import { api } from '@matchmaking/contract';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { isOnline } from '../src/services/connectivity';
import { pagedReadOptions } from '../src/services/api/pagedRead';
import { readCache, refreshTopics } from '../src/services/api/readCache';
import { signInAs } from './support/renderApp';
import { server } from './support/standInServer';

const requests = () => server.requestsTo(api.feed);

let leave;
afterEach(() => leave());

/** A feed on screen, scrolled through 500 cards. */
async function scrolledFeed() {
  signInAs();
  server.answer(api.feed, ({ query: { cursor = 0, limit = 20 } }) => {
    const next = Number(cursor) + limit;
    return { items: [], nextCursor: next < 500 ? String(next) : null };
  });
  const feed = new InfiniteQueryObserver(readCache, pagedReadOptions(api.feed, { params: { id: 'me' } }));
  leave = feed.subscribe(() => undefined);
  await feed.refetch();
  while (feed.getCurrentResult().hasNextPage) await feed.fetchNextPage();
  server.received = [];
  return feed;
}

test('a change fetches 500 cards again in six requests', async () => {
  await scrolledFeed();
  await refreshTopics([api.feed.topic]);
  expect(requests()).toHaveLength(6);
});

test('a refresh that is overtaken asks for no more pages, and is no outage', async () => {
  await scrolledFeed();
  server.delayMs = 20;
  const overtaken = refreshTopics([api.feed.topic]);
  while (requests().length === 0) await new Promise(setImmediate);
  await Promise.all([overtaken, refreshTopics([api.feed.topic])]);
  expect(requests()).toHaveLength(1 + 6);
  expect(isOnline()).toBe(true);
});

test('a list that has left the screen keeps only its first pages', async () => {
  const feed = await scrolledFeed();
  leave();
  expect(readCache.getQueryData(feed.options.queryKey).pageParams).toEqual(['', '20']);
});
