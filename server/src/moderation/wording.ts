// The words and formats that the console's views use.
import { ageOn, spellOutDate, type ReportReason } from '@matchmaking/contract';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime.js';
import type { Work } from '../platform/work';
import type { Report } from '../safety/tables';
import type { AuditEntry } from './tables';

dayjs.extend(relativeTime);

const REASONS: Record<ReportReason | NonNullable<Report['cause']>, string> = {
  fake: 'Fake profile',
  harassment: 'Harassment',
  not_marriage: 'Not here for marriage',
  underage: 'Under 18',
  other: 'Something else',
  underage_subject: 'Under 18',
  birth_date_mismatch: 'Birth date mismatch',
  broker_holds_side: 'Match to check',
  repeated_match: 'Match to check',
};

const CAUSES: Record<NonNullable<Report['cause']>, string> = {
  underage_subject:
    'Someone signing up with the number of this profile’s subject gave an under-18 birth date. The profile is on hold; dismissing lets its holder publish it again.',
  birth_date_mismatch:
    'After a long absence, someone signed in with this number and gave the wrong birth date. If the number has a new owner, delete the account to release it.',
  broker_holds_side:
    'This broker holds one of the two profiles in a match that earned them points. Their redemptions wait until you decide.',
  repeated_match:
    'One of the holders in this broker’s match confirmed another match recently. The broker’s redemptions wait until you decide.',
};

const DISMISSALS: Record<NonNullable<Report['cause']> | 'byMember', string> = {
  byMember: 'Nothing happens to the member.',
  underage_subject: 'The profile can then be published again.',
  birth_date_mismatch: 'Whoever has the number can then try the birth date again.',
  broker_holds_side: 'The broker keeps the points.',
  repeated_match: 'The broker keeps the points.',
};

const DEEDS: Record<AuditEntry['action'], string> = {
  dismiss: 'Dismissed the report',
  remove_profile: 'Removed the profile',
  suspend: 'Suspended the member',
  reinstate: 'Reinstated the member',
  reverse_points: 'Reversed the match points',
  correct_birth_date: 'Corrected the birth date',
  allow_retry: 'Allowed another try at the birth date',
  delete_account: 'Deleted the account',
  add_gift_card: 'Added a gift card',
  offer_gift_card: 'Offered a gift card again',
  withdraw_gift_card: 'Withdrew a gift card',
  load_codes: 'Added codes to the stock',
};

const TIME_IN_INDIA = new Intl.DateTimeFormat('en-IN', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Asia/Kolkata',
});

export function wordingAt({ now, today }: Work): object {
  return {
    reason: ({ cause, reason }: Report) => REASONS[cause ?? reason],
    cause: ({ cause }: Report) => cause && CAUSES[cause],
    dismissal: ({ cause }: Report) => `${DISMISSALS[cause ?? 'byMember']} The report cannot be reopened.`,
    deed: (action: AuditEntry['action']) => DEEDS[action],
    name: (name: string | null) => name || 'Erased member',
    time: (instant: Date) => TIME_IN_INDIA.format(instant),
    since: (instant: Date) => dayjs(instant).from(now, true),
    born: (date: string) => `${spellOutDate(date)} (${ageOn(date, today)})`,
    number: (value: number) => value.toLocaleString('en-IN'),
    label: (value: string) => value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' '),
  };
}
