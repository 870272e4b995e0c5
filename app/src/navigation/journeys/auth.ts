import { AgeGate } from '../../screens/auth/AgeGate';
import { BirthDateCheck } from '../../screens/auth/BirthDateCheck';
import { CodeEntry } from '../../screens/auth/CodeEntry';
import { PhoneEntry } from '../../screens/auth/PhoneEntry';
import { TurnedAway } from '../../screens/auth/TurnedAway';
import { Welcome } from '../../screens/auth/Welcome';

export type AuthParams = {
  Welcome: undefined;
  PhoneEntry: undefined;
  CodeEntry: { phone: string; resendAfterSeconds: number };
  AgeGate: undefined;
  BirthDateCheck: undefined;
  TurnedAway: undefined;
};

/** Shown without a token; the first opens first. */
export const signInScreens = { Welcome, PhoneEntry, CodeEntry };

/** Shown with a sign-up token. */
export const signUpScreens = { AgeGate };

/** Shown when a long-idle account must give its birth date. */
export const recheckScreens = { BirthDateCheck };

/** Shown when the gate has refused for good. */
export const turnedAwayScreens = { TurnedAway };
