import { normalizeIP } from '@fastify/rate-limit';
import { api, LIMITS } from '@matchmaking/contract';
import { bind, bindCall, type Binding, type Call } from '../platform/http/binding';
import { signedOut } from '../platform/refusal';
import { transact } from '../platform/work';
import { sendCode } from './codes';
import { endSession, setPushToken } from './sessions';
import { confirmBirthDate, signIn } from './sign-in';
import { signUp } from './sign-up';

function sessionIdOf({ session }: Call): string {
  if (!session) throw signedOut();
  return session.id;
}

export const authBindings: Binding[] = [
  bindCall(api.requestCode, async ({ services, request }, { body }) => {
    await sendCode(services, body.phone, normalizeIP(request.ip));
    return { resendAfterSeconds: LIMITS.codeResendSeconds };
  }),
  bindCall(api.verifyCode, ({ services }, { body }) => signIn(services, body.phone, body.code)),
  bindCall(api.signUp, (call, { body }) => signUp(call.services, sessionIdOf(call), body)),
  bindCall(api.confirmBirthDate, (call, { body }) =>
    confirmBirthDate(call.services, sessionIdOf(call), body.birthDate),
  ),
  bindCall(api.signOut, async (call) => {
    await transact(call.services, (work) => endSession(work, sessionIdOf(call)));
  }),
  bind(api.registerPush, (work, { body }) => setPushToken(work, body.deviceToken)),
  bind(api.unregisterPush, (work) => setPushToken(work, null)),
];
