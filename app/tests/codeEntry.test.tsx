import { api } from '@matchmaking/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CodeEntry } from '../src/screens/auth/CodeEntry';
import { useSession } from '../src/store/session';
import { renderScreen } from './support/renderApp';
import { server } from './support/standInServer';

const phone = '+919876543210';
const config = { contactSalt: 'salt', pledgeVersion: 1, grievanceContact: null, sendsSms: false };

test('a server without a gateway says where the code is', async () => {
  server.answer(api.config, config);
  renderScreen(CodeEntry, { phone, resendAfterSeconds: 30 });
  expect(await screen.findByText(/Find your code in the terminal/)).toBeTruthy();
});

test('a new code can be asked for once the timer has run out, which starts it again', async () => {
  server.answer(api.requestCode, { resendAfterSeconds: 30 });
  renderScreen(CodeEntry, { phone, resendAfterSeconds: 1 });
  expect(screen.getByRole('button', { name: 'Send a new code in 1 s' })).toBeDisabled();
  fireEvent.press(await screen.findByText('Send a new code', {}, { timeout: 10_000 }));
  expect(await screen.findByRole('button', { name: /Send a new code in \d\d s/ })).toBeDisabled();
  expect(server.requestsTo(api.requestCode)).toMatchObject([{ body: { phone } }]);
});

test('a code that could not be checked is kept, and sent again on request', async () => {
  server.answer(api.verifyCode, { token: 'fresh', isNew: true, needsBirthDate: false });
  server.offline = true;
  renderScreen(CodeEntry, { phone, resendAfterSeconds: 30 });
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '१२३४५६');
  const retry = await screen.findByText('Try again');
  server.offline = false;
  fireEvent.press(retry);
  await waitFor(() => expect(useSession.getState()).toMatchObject({ token: 'fresh', scope: 'signup' }));
  expect(server.requestsTo(api.verifyCode)).toMatchObject([{ body: { phone, code: '123456' } }]);
});
