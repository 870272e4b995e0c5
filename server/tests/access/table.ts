import type { RouteName } from '@matchmaking/contract';
import { smallPhoto, uniqueProfileText } from '../model/words';
import type { Person } from '../support';
import type { Ids } from './scene';

type Input = Parameters<Person['send']>[1];

/** The answers are for `MEMBERS`, then `VISITORS`, in order. `yes` is any success. */
export type Row = [
  route: RouteName,
  answers: string,
  input?: (ids: Ids, caller: Person) => Input | Promise<Input>,
];

const NO_VISITORS = '403 403 401';
const members = (answers: string) => `${answers} ${NO_VISITORS}`;

// The columns: holder, helper, broker, disabled broker, counterpart, neighbour, stranger, blocked.
const ANY_MEMBER = members('yes yes yes yes yes yes yes yes');
const WHOEVER_SEES = members('yes yes yes 404 yes yes 404 404');
const DELEGATES_TOO = members('yes yes yes 404 403 403 404 404');
const HELPER_TOO = members('yes yes 403 404 403 403 404 404');
const HOLDER_ONLY = members('yes 403 403 404 403 403 404 404');
const TWO_WRITERS = members('yes 404 404 404 yes 404 404 404');
const ALL_WHO_MET = members('422 yes yes yes yes yes 404 yes');
const OPEN = 'yes yes yes yes yes yes yes yes yes yes yes';

const on =
  (thing: keyof Ids, rest: Input = {}) =>
  (ids: Ids) => ({ params: { id: ids[thing] }, ...rest });
const sending = (body: object) => () => ({ body });
const anyNumber = 'a'.repeat(64);
const ownLists = (...routes: RouteName[]) => routes.map((route): Row => [route, ANY_MEMBER]);

const account: Row[] = [
  ['health', OPEN],
  ['config', OPEN],
  ['requestCode', OPEN, (_, { phone }) => ({ body: { phone } })],
  [
    'verifyCode',
    OPEN,
    async (_, caller) => ({ body: { phone: caller.phone, code: await caller.requestCode() } }),
  ],
  ['signUp', '403 403 403 403 403 403 403 403 yes 403 401', (_, caller) => ({ body: caller.signUpForm() })],
  [
    'confirmBirthDate',
    '403 403 403 403 403 403 403 403 403 yes 401',
    (_, { birthDate }) => ({ body: { birthDate } }),
  ],
  ['signOut', 'yes yes yes yes yes yes yes yes yes yes 401'],
  ...ownLists(
    'me',
    'attention',
    'deleteMe',
    'unregisterPush',
    'removeContacts',
    'networkSummary',
    'networkMembers',
  ),
  ['updateMe', ANY_MEMBER, sending({ showAsConnector: true })],
  ['registerPush', ANY_MEMBER, sending({ deviceToken: 'device' })],
  ['syncContacts', ANY_MEMBER, sending({ hashes: [anyNumber], mode: 'add' })],
];

const forAnother = {
  relation: 'friend',
  subjectHash: anyNumber,
  subjectAgreed: true,
  birthDate: '1990-01-01',
};
const marking = ({ profile, target }: Ids) => ({
  params: { id: profile, kind: 'shortlist', targetId: target },
});

const profiles: Row[] = [
  ...ownLists('myProfiles'),
  ['createProfile', ANY_MEMBER, sending({ ...uniqueProfileText(), ...forAnother, gender: 'male' })],
  ['profile', WHOEVER_SEES, on('profile')],
  ['profile', DELEGATES_TOO, ({ profile, target }) => ({ params: { id: target }, query: { as: profile } })],
  // Made for a member who has not approved it: its creator alone sees it.
  ['profile', members('yes 404 404 404 404 404 404 404'), on('claimed')],
  ['managedProfile', DELEGATES_TOO, on('profile')],
  ['updateProfile', HELPER_TOO, on('profile', { body: { state: 'paused' } })],
  ['removeProfile', HOLDER_ONLY, on('profile')],
  ['updatePrivacy', HOLDER_ONLY, on('profile', { body: { visibleDegree: 3 } })],
  ['photo', WHOEVER_SEES, ({ photo }) => ({ params: { photoId: photo } })],
  ['addPhoto', HELPER_TOO, on('profile', { photo: smallPhoto })],
  [
    'orderPhotos',
    HELPER_TOO,
    ({ profile, photo }) => ({ params: { id: profile }, body: { photoIds: [photo] } }),
  ],
  ['removePhoto', HELPER_TOO, ({ profile, photo }) => ({ params: { id: profile, photoId: photo } })],
  ['feed', DELEGATES_TOO, on('profile')],
  ['marks', HELPER_TOO, marking],
  ['setMark', HELPER_TOO, marking],
  ['clearMark', HELPER_TOO, marking],
];

const answeringIntroduction = ({ introduction, profile }: Ids) => ({
  params: { id: introduction },
  body: { profileId: profile },
});

const approaches: Row[] = [
  // The counterpart cannot see the target. The disabled broker is told that they are turned off.
  [
    'sendInterest',
    members('yes yes yes 403 404 403 404 404'),
    ({ profile, target }) => ({ body: { fromProfileId: profile, toProfileId: target, vouched: true } }),
  ],
  ['acceptInterest', members('yes 403 404 404 403 404 404 404'), on('received')],
  ['declineInterest', members('yes 403 404 404 403 404 404 404'), on('received')],
  ['withdrawInterest', members('yes yes 404 404 403 404 404 404'), on('sent')],
  [
    'introduce',
    members('403 403 yes 403 404 403 404 404'),
    ({ profile, target }) => ({ body: { profileAId: profile, profileBId: target, vouched: true } }),
  ],
  ['acceptIntroduction', members('yes 403 403 404 403 404 404 404'), answeringIntroduction],
  ['declineIntroduction', members('yes 403 403 404 403 404 404 404'), answeringIntroduction],
  ['withdrawIntroduction', members('403 403 yes 404 403 404 404 404'), on('introduction')],
  ...['received', 'sent', 'introductions'].map((tab): Row => [
    'inbox',
    DELEGATES_TOO,
    on('profile', { query: { tab } }),
  ]),
  ['inboxCounts', DELEGATES_TOO, on('profile')],
];

const onClaim = ({ claimed }: Ids) => ({ params: { profileId: claimed }, body: { keepCreator: false } });

const representation: Row[] = [
  ...ownLists('representations', 'claims'),
  ['requestRepresentation', ANY_MEMBER, sending({ phoneHash: anyNumber, role: 'helper' })],
  [
    'approveRepresentation',
    members('yes 404 404 404 404 403 404 404'),
    ({ offer, profile }) => ({ params: { id: offer }, body: { profileId: profile } }),
  ],
  ['declineRepresentation', members('yes 404 404 404 404 403 404 404'), on('offer')],
  ['endRepresentation', members('yes 404 yes 404 404 404 404 404'), on('representation')],
  ['claimProfile', members('404 yes 404 404 404 404 404 404'), onClaim],
  ['disownProfile', members('404 yes 404 404 404 404 404 404'), onClaim],
  ['confirmClaim', members('yes 404 404 404 404 404 404 404'), onClaim],
  ['refuseClaim', members('yes 404 404 404 404 404 404 404'), onClaim],
];

const brokers: Row[] = [
  ...ownLists('brokerSummary', 'brokerClients', 'carriedApproaches', 'waitingBrokerRequests'),
  ['suggestions', members('403 403 yes 404 403 403 404 404'), on('profile')],
  [
    'askBroker',
    members('yes yes 422 404 403 403 404 404'),
    ({ profile, target, broker }) => ({
      body: { profileId: profile, targetProfileId: target, brokerUserId: broker },
    }),
  ],
  ['sentBrokerRequests', DELEGATES_TOO, on('profile')],
  // The neighbour holds the request's target, and must not learn of it.
  ['vouchForRequest', members('403 403 yes 404 404 404 404 404'), on('request', { body: { vouched: true } })],
  ['declineBrokerRequest', members('403 403 yes 404 404 404 404 404'), on('request')],
  ['withdrawBrokerRequest', members('yes yes 403 404 404 404 404 404'), on('request')],
  ['profileBrokers', HELPER_TOO, on('profile')],
  ['disableBroker', HOLDER_ONLY, ({ profile, broker }) => ({ params: { id: profile, userId: broker } })],
  [
    'enableBroker',
    HOLDER_ONLY,
    ({ profile, disabledBroker }) => ({ params: { id: profile, userId: disabledBroker } }),
  ],
  // Everyone but the stranger has dealt with the broker, or has them within three steps.
  [
    'brokerCard',
    members('yes yes yes yes yes yes 404 yes'),
    ({ broker, profile }) => ({ params: { userId: broker }, query: { via: profile } }),
  ],
];

const chat: Row[] = [
  ...ownLists('conversations'),
  ['profileConversations', HOLDER_ONLY, on('profile')],
  ['conversation', TWO_WRITERS, on('conversation')],
  ['messages', TWO_WRITERS, on('conversation')],
  ['confirmMatch', TWO_WRITERS, on('conversation')],
  ['retractMatch', TWO_WRITERS, on('conversation')],
];

const rewards: Row[] = [
  ...ownLists('rewards', 'ledger', 'giftCards', 'redemptions', 'invites'),
  // Only the holder has earned points.
  [
    'redeem',
    members('yes 422 422 422 422 422 422 422'),
    ({ giftCard }) => ({ body: { giftCardId: giftCard } }),
  ],
  ['recordInvite', ANY_MEMBER, sending({ phoneHash: anyNumber })],
];

const safety: Row[] = [
  ...ownLists('blocks'),
  ['block', ALL_WHO_MET, ({ profile }) => ({ body: { profileId: profile } })],
  ['unblock', members('yes 404 404 404 404 404 404 404'), on('block')],
  [
    'report',
    members('422 yes yes yes yes yes yes yes'),
    ({ profile }) => ({ body: { profileId: profile, reason: 'fake' } }),
  ],
  [
    'report',
    TWO_WRITERS,
    ({ broker, conversation }) => ({
      body: { userId: broker, conversationId: conversation, reason: 'other' },
    }),
  ],
];

export const TABLE = { account, profiles, approaches, representation, brokers, chat, rewards, safety };
