import { api, DAY_MS } from '@matchmaking/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { createHash } from 'node:crypto';
import { useState } from 'react';
import { AppState, Linking } from 'react-native';
import { NumberChooser } from '../../src/components/contacts/NumberChooser';
import { ContactsSync } from '../../src/screens/network/ContactsSync';
import { readCache, readKey } from '../../src/services/api/readCache';
import {
  addContacts,
  refreshContactsIfDue,
  removeContacts,
  syncAddressBook,
} from '../../src/services/contacts/sync';
import { member, renderScreen, signInAs } from '../support/renderApp';
import { server } from '../support/standInServer';

const GRANTED = { granted: true, canAskAgain: true, accessPrivileges: 'all' };
const [MOTHER, BY_HAND] = ['+919123456780', '+919988776655'];

const hashOf = (phone) => createHash('sha256').update(`salt${phone}`).digest('hex');
const saved = (fullName, ...numbers) => ({ fullName, phones: numbers.map((number) => ({ number })) });
const strangers = (length) => Array.from({ length }, (_, index) => saved('', `${9_700_000_000 + index}`));
const syncs = () => server.requestsTo(api.syncContacts).map(({ body }) => body);
const syncNow = () => syncAddressBook('granted', () => undefined);

function phoneHas(book, permission = GRANTED) {
  requestPermissionsAsync.mockResolvedValue(permission);
  getPermissionsAsync.mockResolvedValue(permission);
  Contact.getCount.mockResolvedValue(book.length);
  Contact.getAllDetails.mockImplementation(async (_, { offset, limit }) =>
    book.slice(offset, offset + limit),
  );
}

async function pressSync() {
  renderScreen(ContactsSync);
  fireEvent.press(await screen.findByText('Sync my contacts'));
}

function passDays(days) {
  const later = Date.now() + days * DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(later);
}

beforeEach(() => {
  signInAs();
  server.answer(api.config, {
    contactSalt: 'salt',
    pledgeVersion: 1,
    grievanceContact: null,
    sendsSms: true,
  });
  server.answer(api.removeContacts);
  server.answer(api.syncContacts, ({ body }) => {
    const position = body.hashes.indexOf(hashOf(MOTHER));
    return position < 0
      ? { memberCount: 0, found: [] }
      : { memberCount: 1, found: [{ position, userId: 'mother' }] };
  });
  phoneHas([saved('Aai', '020 2612 3456', '91234 56780')]);
});
afterEach(() => Date.now.mockRestore?.());

test('a mobile after a landline is synced, and service codes and blanks are skipped and counted', async () => {
  phoneHas([
    saved('Balance', '*123#'),
    saved('Aai', '020 2612 3456', '91234 56780'),
    saved('Blank', ''),
    { fullName: null },
  ]);
  await pressSync();
  expect(await screen.findByText('1 member found')).toBeTruthy();
  expect(screen.getByText('Aai')).toBeTruthy();
  expect(screen.getByText('3 entries skipped')).toBeTruthy();
  expect(syncs()).toEqual([{ hashes: [hashOf(MOTHER)], mode: 'replace' }]);
});

test.each([
  ['+971501234567', 'United Arab Emirates (+971)', '055 765 4321', '+971557654321'],
  ['+447400123456', 'United Kingdom (+44)', '07911 123456', '+447911123456'],
  ['+14165550123', 'United States or Canada (+1)', '(905) 234-5678', '+19052345678'],
  ['+971501234567', 'India (+91)', '99887 76655', BY_HAND],
])('the member %s is asked, answers %s, and %s is read as %s', async (phone, answer, local, read) => {
  signInAs({ phone });
  readCache.setQueryData(readKey(api.me), { ...member, phone });
  phoneHas([saved('Imran', local), saved('Aai', MOTHER)]);
  await pressSync();
  fireEvent.press(await screen.findByLabelText(answer));
  await screen.findByText('2 mobile numbers synced');
  expect(syncs()).toMatchObject([{ hashes: [hashOf(read), hashOf(MOTHER)] }]);
});

test('a large address book is read in pages, with progress, and sent at once', async () => {
  phoneHas(strangers(1200));
  const read = [];
  await syncAddressBook('granted', ({ stage, done }) => stage === 'reading' && read.push(done));
  expect(read).toEqual([0, 500, 1000]);
  expect(syncs().map(({ hashes }) => new Set(hashes).size)).toEqual([1200]);
});

test('a read of 4,000 contacts that fails halfway sends nothing', async () => {
  phoneHas(strangers(4000));
  const readPage = Contact.getAllDetails.getMockImplementation();
  Contact.getAllDetails.mockImplementation((fields, page) =>
    page.offset < 2000 ? readPage(fields, page) : Promise.reject(new Error('CursorWindow')),
  );
  await expect(syncNow()).rejects.toThrow('could not be read to the end, so nothing was changed');
  expect(syncs()).toEqual([]);
});

test('more than 10,000 numbers are refused by name, and nothing is sent', async () => {
  phoneHas(strangers(10_001));
  await expect(syncNow()).rejects.toThrow('more than 10,000 mobile numbers');
  expect(syncs()).toEqual([]);
});

test('limited access only adds', async () => {
  phoneHas([saved('Aai', MOTHER)], { ...GRANTED, accessPrivileges: 'limited' });
  await pressSync();
  expect(await screen.findByText(/Only the contacts that you picked/)).toBeTruthy();
  expect(syncs()).toMatchObject([{ mode: 'add' }]);
});

test('an empty or short read only adds', async () => {
  Contact.getCount.mockResolvedValue(2);
  await syncNow();
  phoneHas([]);
  await syncNow();
  expect(syncs()).toMatchObject([{ mode: 'add' }, { mode: 'add', hashes: [] }]);
});

test('a denied permission sends nothing, and explains the empty network with Invite and Retry', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await pressSync();
  expect(await screen.findByText('Your network is empty')).toBeTruthy();
  expect(screen.getByText('Invite')).toBeTruthy();
  expect(syncs()).toEqual([]);
  fireEvent.press(screen.getByText('Retry contacts sync'));
  expect(await screen.findByText('1 member found')).toBeTruthy();
});

test('a permission denied for good opens Settings, and syncs on coming back with it', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await pressSync();
  fireEvent.press(await screen.findByText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(syncs()).toEqual([]);

  const [, onAppState] = AppState.addEventListener.mock.calls.at(-1);
  await act(async () => onAppState('active'));
  expect(await screen.findByText('1 member found')).toBeTruthy();
});

test('a number added by hand survives a later sync that replaces', async () => {
  await addContacts([{ name: 'Tailor', phones: [BY_HAND] }]);
  await syncNow();
  expect(syncs()).toEqual([
    { hashes: [hashOf(BY_HAND)], mode: 'add' },
    { hashes: [hashOf(MOTHER), hashOf(BY_HAND)], mode: 'replace' },
  ]);
});

test('a sync that is under way when another member signs in is not sent as theirs', async () => {
  const sync = syncAddressBook('granted', () => signInAs({ userId: 'someone-else' }));
  await expect(sync).rejects.toMatchObject({ kind: 'signedOut' });
  expect(syncs()).toEqual([]);
});

describe('when the app comes forward', () => {
  beforeEach(() => signInAs({ lastSyncedAt: '2026-01-01T00:00:00Z' }));

  test('it syncs at most daily, and only once this phone was asked to', async () => {
    await refreshContactsIfDue();
    expect(syncs()).toHaveLength(0);
    await syncNow();
    passDays(0.9);
    await refreshContactsIfDue();
    expect(syncs()).toHaveLength(1);
    passDays(0.2);
    await Promise.all([refreshContactsIfDue(), refreshContactsIfDue()]);
    expect(syncs()).toHaveLength(2);
  });

  test('it leaves the address book alone after "Remove my contacts", even once a number is added', async () => {
    await syncNow();
    await removeContacts();
    await addContacts([{ name: '', phones: [BY_HAND] }]);
    passDays(2);
    await refreshContactsIfDue();
    expect(
      syncs()
        .slice(1)
        .flatMap(({ hashes }) => hashes),
    ).not.toContain(hashOf(MOTHER));
  });

  test('it sends nothing after the contacts were removed on another device', async () => {
    await syncNow();
    signInAs({ lastSyncedAt: null });
    passDays(2);
    await refreshContactsIfDue();
    expect(syncs()).toHaveLength(1);
  });
});

test('picking a contact with two mobiles asks which is meant', async () => {
  Contact.presentPicker.mockResolvedValue({ getDetails: async () => saved('Aai', MOTHER, '112', BY_HAND) });
  let chosen;
  renderScreen(function Form() {
    const [value, setValue] = useState(null);
    chosen = value;
    return <NumberChooser label="Their number" value={value} onChange={setValue} />;
  });
  fireEvent.press(screen.getByText('Choose from contacts'));
  fireEvent.press(await screen.findByText(/99887/));
  expect(chosen).toEqual({ phone: BY_HAND, name: 'Aai' });
  fireEvent.press(screen.getByText('Change'));
  fireEvent.changeText(screen.getByLabelText('Their number'), '९१२३४ ५६७८०');
  expect(chosen).toEqual({ phone: MOTHER });
});
