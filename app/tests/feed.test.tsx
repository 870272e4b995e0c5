import { api } from '@matchmaking/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Feed } from '../src/screens/profiles/Feed';
import { retryNow } from '../src/services/outbox';
import { usePurpose } from '../src/store/onboarding';
import { ownProfile, renderScreen, signInAs } from './support/renderApp';
import { server } from './support/standInServer';

const page = (...items) => ({ items, nextCursor: null });

const ravi = {
  profileId: 'ravi',
  firstName: 'Ravi',
  age: 30,
  city: 'Pune',
  occupation: 'Teacher',
  photoId: null,
  degree: 2,
  managedByFamily: false,
  connectorCount: 0,
  standing: { status: 'none', refId: null, shortlisted: false },
};

function openFeed(changes = {}) {
  signInAs();
  server.answer(api.myProfiles, page({ ...ownProfile, ...changes }));
  renderScreen(Feed);
}

test('a feed that failed to load can be tried again', async () => {
  server.refuse(api.feed, 500, 'The server had a problem.');
  openFeed();
  const retry = await screen.findByRole('button', { name: 'Try again' });
  server.answer(api.feed, page(ravi));
  fireEvent.press(retry);
  expect(await screen.findByText('through your network')).toBeTruthy();
});

test('until one is chosen, the feed is for the first profile that is still looking', async () => {
  signInAs();
  const child = (displayName, state) => ({
    ...ownProfile,
    id: displayName,
    displayName,
    state,
    consent: 'managed',
  });
  server.answer(api.myProfiles, page(child('Aditya', 'matched'), child('Kavya', 'published')));
  server.answer(api.feed, page(ravi));
  renderScreen(Feed);
  await screen.findByText('Ravi, 30');
  expect(screen.getByText('Acting for Kavya')).toBeTruthy();
});

test('a member who only connects others is not asked whom they are looking for', async () => {
  signInAs({ lastSyncedAt: '2026-01-01T00:00:00Z' });
  usePurpose.setState({ onlyConnects: true });
  server.answer(api.myProfiles, page());
  server.answer(api.networkSummary, {
    contactCount: 9,
    memberCount: 2,
    reach: { first: 2, second: 0, third: 0 },
  });
  renderScreen(Feed);
  expect(await screen.findByText('You are connecting others')).toBeTruthy();
});

test('a mark and its undoing show at once while offline, and are sent in order', async () => {
  server.answer(api.feed, page(ravi));
  server.answer(api.setMark);
  server.answer(api.clearMark);
  openFeed();
  fireEvent.press(await screen.findByRole('button', { name: 'More about Ravi' }));
  const notInterested = await screen.findByText('Not interested');
  server.offline = true;
  await act(async () => fireEvent.press(notInterested));
  expect(screen.queryByText('Ravi, 30')).toBeNull();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Undo' })));
  expect(screen.getByText('Ravi, 30')).toBeTruthy();

  server.offline = false;
  await act(async () => retryNow());
  await waitFor(() =>
    expect(server.received.map(({ name }) => name).filter((name) => name.endsWith('Mark'))).toEqual([
      'setMark',
      'clearMark',
    ]),
  );
});

test('a broker is offered neither marks nor publishing, but can report', async () => {
  server.answer(api.feed, page(ravi));
  openFeed({ role: 'broker', consent: 'approved', state: 'paused', actsAsBroker: true, powers: ['browse'] });
  fireEvent.press(await screen.findByRole('button', { name: 'More about Ravi' }));
  expect(await screen.findByText('Report Ravi')).toBeTruthy();
  const behindSheetToo = { includeHiddenElements: true };
  expect(screen.getByText('This profile is paused', behindSheetToo)).toBeTruthy();
  expect(screen.queryByText(/Not interested|Review and publish/, behindSheetToo)).toBeNull();
  expect(screen.queryByLabelText(/Shortlist/, behindSheetToo)).toBeNull();
});

test("the phone's two sliders never cross, and the end of the track sets no limit", async () => {
  server.answer(api.feed, page(ravi));
  openFeed();
  fireEvent.press(await screen.findByRole('button', { name: 'Filters' }));
  fireEvent(await screen.findByLabelText('Youngest age'), 'valueChange', 35);
  fireEvent(screen.getByLabelText('Oldest age'), 'valueChange', 27);
  expect(screen.getByText('27 years')).toBeTruthy();
  fireEvent(screen.getByLabelText('Oldest age'), 'valueChange', 70);
  fireEvent.press(screen.getByRole('button', { name: 'Show profiles' }));
  await waitFor(() => expect(server.requestsTo(api.feed).at(-1).query).toEqual({ ageMin: 27 }));
});
