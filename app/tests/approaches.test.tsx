import { api } from '@matchmaking/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { BackHandler, Platform } from 'react-native';
import { BrokerSwitches } from '../src/components/broker/BrokerSwitches';
import { interleave } from '../src/hooks/useInbox';
import { Interests } from '../src/screens/approaches/Interests';
import { SendInterest } from '../src/screens/approaches/SendInterest';
import { BrokerCard } from '../src/screens/broker/BrokerCard';
import { IntroductionComposer } from '../src/screens/broker/IntroductionComposer';
import { flushOutbox } from '../src/services/outbox/delivery';
import { askToSignOut } from '../src/services/signOut';
import { renderScreen, signInAs } from './support/renderApp';
import { server } from './support/standInServer';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
}));

const page = (...items) => ({ items, nextCursor: null });
async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const ownProfile = {
  id: 'mine',
  displayName: 'Meera Iyer',
  relation: 'self',
  state: 'published',
  photoId: null,
  role: 'holder',
  actsAsBroker: false,
  consent: 'own',
  powers: ['browse', 'edit', 'sendInterest', 'answer', 'govern'],
};
const ravi = { profileId: 'ravi', firstName: 'Ravi', age: 30, city: 'Pune', occupation: '', photoId: null };
const interest = {
  id: 'first',
  kind: 'interest',
  state: 'pending',
  other: { ...ravi, veiled: false, degree: 2, managedByFamily: false },
  note: null,
  broker: null,
  helper: null,
  myAnswer: 'pending',
  otherProfileId: 'other',
  otherAccepted: false,
  createdAt: new Date().toISOString(),
  expiresAt: new Date(Date.now() + 3_600_000).toISOString(),
  conversationId: null,
  actions: ['accept', 'decline'],
};
const devika = { userId: 'devika', name: 'Devika' };

beforeEach(() => {
  jest.clearAllMocks();
  signInAs();
  server.answer(api.myProfiles, page(ownProfile));
  server.answer(api.inbox, page(interest));
});

test('accepting buzzes the phone and offers the chat, and a double tap sends once', async () => {
  server.answer(api.acceptInterest, { id: 'first', state: 'accepted', conversationId: 'chat' });
  renderScreen(Interests);
  const accept = await screen.findByRole('button', { name: 'Accept Ravi' });
  expect(screen.getByText('Less than a day left')).toBeTruthy();
  await act(async () => {
    fireEvent.press(accept);
    fireEvent.press(accept);
  });

  await screen.findByText('You can now chat with Ravi');
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(server.requestsTo(api.acceptInterest)).toHaveLength(1);
});

test("an accept that loses a race shows the server's sentence, without a buzz", async () => {
  server.refuse(api.acceptInterest, 422, 'This interest was withdrawn.');
  renderScreen(Interests);
  await press('Accept Ravi');

  await screen.findByText('This interest was withdrawn.');
  expect(notificationAsync).not.toHaveBeenCalled();
});

test('an answer given offline takes the place of the buttons until it is sent', async () => {
  renderScreen(Interests);
  await screen.findByText('Ravi, 30');
  server.offline = true;
  await press('Accept Ravi');

  await screen.findByRole('button', { name: 'Not sent – retry' });
  expect(screen.getByText('Accept Ravi')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Decline Ravi' })).toBeNull();
});

test("a broker's empty inbox does not claim that the client received nothing", async () => {
  server.answer(
    api.myProfiles,
    page({ ...ownProfile, role: 'broker', actsAsBroker: true, consent: 'approved' }),
  );
  server.answer(api.inbox, page());
  renderScreen(Interests);

  await screen.findByText('You see only what you carry for Meera Iyer.');
  expect(screen.queryByText('No interests received yet')).toBeNull();
});

test("Android's back button goes back one step of an introduction at a time", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const goBack = () =>
    Platform.OS === 'android' ? act(async () => listen.mock.lastCall[1]()) : press('Back');
  const standing = { representationId: 'r', waitingRequests: 0, openApproaches: 0 };
  server.answer(api.brokerClients, page({ ...ownProfile, ...standing, age: 28, city: 'Pune' }));
  server.answer(api.suggestions, page({ ...interest.other, sameHolder: false }));
  renderScreen(IntroductionComposer);
  await press(/Meera Iyer/);
  await press(/Ravi, 30/);
  expect(screen.getByText(/^Step 3/)).toBeTruthy();

  await goBack();
  expect(screen.getByText(/^Step 2/)).toBeTruthy();
  await goBack();
  expect(screen.getByText(/^Step 1/)).toBeTruthy();
});

test("a broker opened from a daughter's chat is disabled for her, whichever profile is active", async () => {
  const daughter = {
    ...ownProfile,
    id: 'hers',
    displayName: 'Isha',
    relation: 'daughter',
    consent: 'managed',
  };
  server.answer(api.myProfiles, page(ownProfile, daughter));
  server.answer(api.disableBroker);
  renderScreen(BrokerCard, { ...devika, viaProfileId: 'hers' });
  fireEvent.press(await screen.findByRole('switch'));
  await press('Disable');

  expect(server.requestsTo(api.disableBroker)).toMatchObject([
    { url: '/profiles/hers/disabled-brokers/devika' },
  ]);
});

test("a broker's interest for a client needs the tick, and its note is not lost when it is refused", async () => {
  server.answer(
    api.myProfiles,
    page({ ...ownProfile, role: 'broker', actsAsBroker: true, consent: 'approved' }),
  );
  server.answer(api.profile, {
    ...{
      id: 'ravi',
      displayName: 'Ravi Menon',
      gender: 'male',
      age: 30,
      maritalStatus: null,
      heightCm: null,
    },
    ...{ city: '', religion: '', community: '', motherTongue: '', education: '', occupation: '', about: '' },
    ...{ photoIds: [], belowMarriageAge: false, degree: 1, connectorCount: 0, connectors: [], isMine: false },
    ...{
      managedBy: null,
      representatives: [],
      introducedBy: null,
      obstacle: null,
      actions: ['sendInterest'],
    },
    standing: { status: 'none', refId: null, shortlisted: false },
  });
  server.refuse(api.sendInterest, 403, 'This member has turned off introductions from you.');
  renderScreen(SendInterest, { profileId: 'ravi' });
  expect(await screen.findByRole('button', { name: 'Send interest' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'A good family');
  fireEvent.press(screen.getByRole('checkbox'));
  await press('Send interest');
  await screen.findByText('This member has turned off introductions from you.');
  expect(server.requestsTo(api.sendInterest)[0].body).toMatchObject({ vouched: true, note: 'A good family' });
  expect(screen.getByDisplayValue('A good family')).toBeTruthy();

  act(() => void askToSignOut());
  expect(screen.getByText('Sign out and lose what is unsent?')).toBeTruthy();
});

test('the confirmation counts what disabling will end, and cancelling sends nothing', async () => {
  const ties = { represents: 'broker', pendingApproaches: 2, pendingRequests: 1 };
  server.answer(
    api.profileBrokers,
    page({ ...devika, ...ties, disabled: false, inNetwork: true, hasApproached: true, canAsk: true }),
  );
  renderScreen(() => <BrokerSwitches profile={ownProfile} />);
  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText(/stop representing this profile\. Their 2 pending .* Your 1 waiting request/);
  await press('Cancel');
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(server.requestsTo(api.disableBroker)).toEqual([]);
});

test('a broker whose card cannot be read can still be disabled, at once and later on the server', async () => {
  server.answer(api.disableBroker);
  renderScreen(BrokerCard, devika);
  const disable = await screen.findByRole('switch');
  server.offline = true;
  fireEvent.press(disable);
  await press('Disable');
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());

  server.offline = false;
  await act(flushOutbox);
  expect(server.requestsTo(api.disableBroker).map(({ url }) => url)).toEqual([
    '/profiles/mine/disabled-brokers/devika',
  ]);
});

test('interests and requests are merged only as far back as both have been read', () => {
  const on = (...days) => days.map((day) => ({ createdAt: `2027-01-0${day}T00:00:00.000Z` }));
  const merged = (hasNextPage) =>
    interleave([
      { items: on(9, 5), hasNextPage },
      { items: on(7, 2), hasNextPage: false },
    ]);
  expect(merged(true)).toEqual(on(9, 7, 5));
  expect(merged(false)).toEqual(on(9, 7, 5, 2));
});
