import { z } from 'zod';
import { birthDate } from '../dates';
import { LIMITS } from '../limits';
import { phoneNumber, signInCode } from '../phone';
import { TOPICS, type Route } from '../route';
import { instant } from '../shapes';
import { line, personName, toAsciiDigits } from '../text';

export const referralCode = line('A referral code', 40).overwrite((typed) =>
  toAsciiDigits(typed).replace(/[\s-]/g, '').toUpperCase(),
);

export const signUpForm = z.object({
  name: personName(LIMITS.nameLength),
  birthDate,
  pledgeVersion: z.int('Take the marriage-only pledge to continue.'),
  referralCode: referralCode.optional(),
});
export type SignUpForm = z.output<typeof signUpForm>;

const notifications = z.object({
  approaches: z.boolean(),
  messages: z.boolean(),
  requests: z.boolean(),
  rewards: z.boolean(),
});
export type NotificationChoices = z.output<typeof notifications>;

const me = z.object({
  userId: z.string(),
  name: z.string(),
  phone: z.string(),
  birthDate: z.string(),
  referralCode: z.string(),
  inviteUrl: z.string(),
  brokerMode: z.boolean(),
  /** Null until answered, and off until then. */
  showAsConnector: z.boolean().nullable(),
  /** Null until answered, and off until then. */
  onlySavedContacts: z.boolean().nullable(),
  onboarded: z.boolean(),
  lastSyncedAt: instant.nullable(),
  notifications,
});
export type Me = z.output<typeof me>;

const accountChanges = z
  .object({
    name: personName(LIMITS.nameLength),
    brokerMode: z.boolean(),
    showAsConnector: z.boolean(),
    onlySavedContacts: z.boolean(),
    onboarded: z.boolean(),
    notifications: notifications.partial(),
  })
  .partial();
export type AccountChanges = z.output<typeof accountChanges>;

export const accountRoutes = {
  health: { method: 'GET', path: '/health', summary: 'Answers 204 when the server is ready', access: 'open' },
  config: {
    method: 'GET',
    path: '/config',
    summary: 'What a client needs before signing in',
    access: 'open',
    reply: z.object({
      contactSalt: z.string(),
      pledgeVersion: z.int(),
      grievanceContact: z.string().nullable(),
      /** False when codes are printed in the server's terminal. */
      sendsSms: z.boolean(),
    }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Text a sign-in code to a number',
    access: 'open',
    body: z.object({ phone: phoneNumber() }),
    reply: z.object({ resendAfterSeconds: z.int() }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Trade a code for a token',
    access: 'open',
    body: z.object({ phone: phoneNumber(), code: signInCode }),
    reply: z.object({
      /** Opens only `signUp` when `isNew`, and only `confirmBirthDate` when `needsBirthDate`. */
      token: z.string(),
      isNew: z.boolean(),
      needsBirthDate: z.boolean(),
    }),
  },
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create the account. Under 18: 403 with the code `adults_only`',
    access: 'signup',
    body: signUpForm,
    reply: z.object({ token: z.string(), userId: z.string() }),
  },
  confirmBirthDate: {
    method: 'POST',
    path: '/auth/birth-date',
    summary: 'Finish signing in to a long-idle account. A mismatch: 403 with the code `under_review`',
    access: 'recheck',
    body: z.object({ birthDate }),
    reply: z.object({ token: z.string(), userId: z.string() }),
  },
  signOut: { method: 'POST', path: '/auth/signout', summary: 'End this token', access: 'anyToken' },
  me: { method: 'GET', path: '/me', summary: 'The signed-in member', reply: me, topic: 'me' },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change account settings',
    body: accountChanges,
    reply: me,
    changes: TOPICS,
  },
  deleteMe: { method: 'DELETE', path: '/me', summary: 'Delete the account' },
  attention: {
    method: 'GET',
    path: '/me/attention',
    summary: 'How many things wait for the member, apart from inboxes',
    reply: z.object({
      /** Requests to represent the member, and claims to make or confirm. */
      requests: z.int(),
      brokerRequests: z.int(),
      unreadMessages: z.int(),
    }),
    topic: 'me',
  },
  registerPush: {
    method: 'PUT',
    path: '/me/push-device',
    summary: "Send alerts to this token's device",
    body: z.object({ deviceToken: line('A device token', 500).min(1) }),
  },
  unregisterPush: {
    method: 'DELETE',
    path: '/me/push-device',
    summary: "Stop alerts to this token's device",
  },
} as const satisfies Record<string, Route>;
