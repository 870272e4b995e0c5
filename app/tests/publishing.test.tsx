import { api } from '@matchmaking/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { heightFromCm } from '../src/components/profiles/height';
import { ProfileEditor } from '../src/screens/profiles/ProfileEditor';
import { queueWrite, retryNow } from '../src/services/outbox';
import { askToSignOut } from '../src/services/signOut';
import { startDraft } from '../src/store/profileDrafts';
import { ownProfile, renderScreen, signInAs } from './support/renderApp';
import { server } from './support/standInServer';

const DETAILS = {
  relation: 'self',
  gender: 'female',
  seeking: 'male',
  maritalStatus: 'never_married',
  city: 'Pune',
  religion: 'Hindu',
  community: '',
  motherTongue: 'Tamil',
  education: 'B.Arch',
  occupation: 'Architect',
  about: '',
};
const SAVED = {
  ...ownProfile,
  ...DETAILS,
  age: 30,
  heightCm: 163,
  photoIds: [],
  belowMarriageAge: false,
  birthDate: '1996-04-12',
  visibleDegree: 3,
  contactableDegree: 3,
  everPublished: true,
};

const Native = createNativeStackNavigator();

function openEditor(params) {
  function Home({ navigation }) {
    useEffect(() => navigation.navigate('ProfileEditor', params), [navigation]);
    return null;
  }
  renderScreen(() => (
    <Native.Navigator screenOptions={{ headerShown: false }}>
      <Native.Screen name="Home" component={Home} />
      <Native.Screen name="ProfileEditor" component={ProfileEditor} />
    </Native.Navigator>
  ));
}

function openFilledForm() {
  startDraft({ ...DETAILS, heightCm: heightFromCm('163', 'metric') });
  openEditor({ relation: 'self' });
}

async function press(...labels) {
  for (const label of labels) {
    const control = await screen.findByText(label);
    await act(async () => fireEvent.press(control));
  }
}

const writes = () =>
  server.received
    .filter(({ body }) => body)
    .map(({ name, body }) => `${name} ${body.state ?? body.visibleDegree ?? ''}`.trim());

beforeEach(() => {
  signInAs();
  server.answer(api.myProfiles, { items: [], nextCursor: null });
  server.answer(api.managedProfile, SAVED);
  server.answer(api.block, { id: 'block' });
  for (const route of [api.createProfile, api.updateProfile])
    server.answer(route, ({ body }) => ({ id: SAVED.id, state: body.state }));
});

test('a profile stays a draft until its narrower audience is saved, and is created once', async () => {
  server.answer(api.managedProfile, { ...SAVED, state: 'draft', everPublished: false });
  server.refuse(api.updatePrivacy, 500, 'The server had a problem.');
  openFilledForm();
  await press('Publish', '1st degree only', 'Publish now');
  await screen.findByText(/^The profile is still a draft/);
  expect(writes()).toEqual(['createProfile draft', 'updatePrivacy 1']);

  server.answer(api.updatePrivacy);
  await press('Publish', 'Publish now');
  await screen.findByText('The profile is published.');
  expect(writes().slice(2)).toEqual(['updatePrivacy 1', 'updateProfile published']);
});

test('publishing never overtakes a "Hide me from…" that is still waiting to be sent', async () => {
  server.offline = true;
  await queueWrite(api.block, { body: { phoneHash: 'a'.repeat(64) } }, { label: 'Hide from Manoj' });
  server.offline = false;
  let arrive;
  server.answer(api.block, () => new Promise((resolve) => (arrive = resolve)));
  openFilledForm();
  await press('Publish', 'Publish now');
  await screen.findByText(/^Not published: a privacy choice/);
  expect(writes()).toEqual(['block']);

  await act(async () => arrive({ id: 'block' }));
  await press('Publish', 'Publish now');
  await screen.findByText('The profile is published.');
  expect(writes()).toEqual(['block', 'createProfile published']);
});

test('offline, a pause waits to be sent, and leaving says that an edit is not saved', async () => {
  openEditor({ profileId: SAVED.id });
  fireEvent.changeText(await screen.findByLabelText('Occupation'), 'Head teacher');
  server.offline = true;
  await press('Pause');
  await screen.findByText(/^Not paused yet/);
  fireEvent.press(screen.getByLabelText('Back'));
  await screen.findByText('Not saved yet. Your changes are kept on this device.');

  server.offline = false;
  await act(async () => retryNow());
  await waitFor(() => expect(writes()).toEqual(['updateProfile paused']));
});

test('signing out asks before it discards a half-made profile', async () => {
  openFilledForm();
  await screen.findByText('Publish');
  act(() => void askToSignOut());
  expect(screen.getByText('Discard and sign out')).toBeTruthy();
});
