import { api } from '@matchmaking/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { Invite } from '../src/screens/rewards/Invite';
import { Rewards } from '../src/screens/rewards/Rewards';
import { member, renderScreen, signInAs } from './support/renderApp';
import { server } from './support/standInServer';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const page = (...items) => ({ items, nextCursor: null });
async function press(name) {
  // A dialog's button comes after the screen's.
  const button = (await screen.findAllByRole('button', { name }, { timeout: 10_000 })).at(-1);
  await act(async () => void fireEvent.press(button));
}
const giftCard = { id: 'card', brand: 'Books', valueInr: 250, pointsCost: 250 };

beforeEach(() => {
  jest.clearAllMocks();
  signInAs();
  server.answer(api.invites, page());
});

test.each([
  ['issued', 'Your gift card code is ready.', 1],
  ['pending', 'Your points are held until the code is issued.', 0],
  ['failed', 'No code could be issued, so your points were returned.', 0],
])('a redemption asks first, and says so when it is %s', async (state, news, buzzes) => {
  server.answer(api.rewards, { available: 250, pending: 0, nextAvailableAt: null, underReview: false });
  server.answer(api.giftCards, page(giftCard));
  server.answer(api.redemptions, page());
  server.answer(api.redeem, { id: 'r', state, giftCard, createdAt: '2027-01-01T00:00:00Z' });
  renderScreen(Rewards);
  await press('Redeem Books ₹250');
  expect(server.requestsTo(api.redeem)).toEqual([]);
  await press('Redeem');
  await screen.findByText(news);
  expect(notificationAsync).toHaveBeenCalledTimes(buzzes);
});

test("the link and the code go to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  renderScreen(Invite);
  await press('Share link');
  expect(share.mock.lastCall[0].message).toContain(
    `${member.inviteUrl}\nMy referral code is ${member.referralCode}`,
  );
});

test.each(['/tmp/card.png', 'file:///tmp/card.png'])(
  'the card captured at %s is shared as a file URL',
  async (path) => {
    captureRef.mockResolvedValue(path);
    renderScreen(Invite);
    await press('Share as a picture');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///tmp/card.png', expect.anything()));
  },
);
