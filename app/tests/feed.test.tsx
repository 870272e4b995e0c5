import { api } from '@matchmaking/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Feed } from '../src/screens/profiles/Feed';
import { retryNow } from '../src/services/outbox';
import { renderScreen, signInAs } from './support/renderApp';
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
  const profile = {
    id: 'mine',
    displayName: 'Meera Iyer',
    relation: 'self',
    state: 'published',
    photoId: null,
    role: 'holder',
    actsAsBroker: false,
    consent: 'own',
    powers: ['browse', 'edit'],
  };
  server.answer(api.myProfiles, page({ ...profile, ...changes }));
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
