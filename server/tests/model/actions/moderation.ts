import { expect } from 'vitest';
import { bornAgo } from '../../support';
import type { Facts } from '../facts';
import type { Stage } from '../stage';
import { expectSignedOut } from './accounts';
import { action } from './action';

type Report = Facts['reports'][number];

const onReports = ({ facts }: Stage) => facts.reports.map((report) => ({ report }));

const notDismissed = ({ report }: { report: Report }) => ({ notDismissed: report.state !== 'dismissed' });

const dismissReport = action({
  weight: 2,
  options: onReports,
  needs: ({ report }) => ({ isOpen: report.state === 'open' }),
  act: ({ report }, stage) => stage.moderate(`/reports/${report.id}`, { action: 'dismiss' }),
  ensures: ({ report }, after) =>
    expect(after.reports.find(({ id }) => id === report.id)?.state).toBe('dismissed'),
});

const removeReportedProfile = action({
  weight: 1,
  options: (stage) => onReports(stage).filter(({ report }) => report.profileId),
  needs: notDismissed,
  act: ({ report }, stage) => stage.moderate(`/reports/${report.id}`, { action: 'remove_profile' }),
  ensures: ({ report }, after) => expect(after.profile(report.profileId).state).toBe('removed'),
});

const reversePoints = action({
  weight: 1,
  options: (stage) =>
    onReports(stage).flatMap(({ report }) =>
      stage.facts.ledger
        .filter(({ kind, memberId }) => kind === 'match_success' && memberId && memberId === report.memberId)
        .filter(({ id }) => id === (report.pointsEntryId ?? id))
        .map((entry) => ({ report, entry })),
    ),
  needs: (option, { ledger }) => ({
    ...notDismissed(option),
    notYetReversed: !ledger.some(({ ref }) => ref === option.entry.id),
  }),
  act: ({ report, entry }, stage) =>
    stage.moderate(`/reports/${report.id}`, { action: 'reverse_points', entryId: entry.id }),
  ensures: ({ entry }, after) =>
    expect(after.ledger).toContainEqual(expect.objectContaining({ ref: entry.id, delta: -500 })),
});

const suspend = action({
  weight: 1,
  options: (stage) =>
    onReports(stage)
      .map(({ report }) => ({ report, member: stage.facts.member(report.memberId) }))
      .filter(({ member }) => member?.isActive),
  needs: notDismissed,
  async act({ report, member }, stage) {
    const outcome = await stage.moderate(`/reports/${report.id}`, { action: 'suspend' });
    if (outcome.ok) await expectSignedOut(stage, member);
    return outcome;
  },
  ensures: ({ member }, after) => expect(after.member(member.id).status).toBe('suspended'),
});

const reinstate = action({
  weight: 2,
  options: ({ facts }) => facts.members.filter(({ deletedAt }) => !deletedAt).map((member) => ({ member })),
  needs: ({ member }) => ({ isSuspended: member.status === 'suspended' }),
  async act({ member }, stage) {
    const outcome = await stage.moderate(`/members/${member.id}`, { action: 'reinstate' });
    if (outcome.ok) await stage.signInAgain(member);
    return outcome;
  },
  ensures: ({ member }, after) => expect(after.member(member.id).isActive).toBe(true),
});

const correctBirthDate = action({
  weight: 1,
  options: ({ facts, dice, now }) =>
    facts.activeMembers.map((member) => {
      const isAdult = dice.chance(70);
      return {
        member,
        isAdult,
        birthDate: isAdult ? bornAgo(40, dice.below(3000), now) : bornAgo(18, -1, now),
      };
    }),
  needs: ({ isAdult }) => ({ isAdult }),
  act: ({ member, birthDate }, stage) =>
    stage.moderate(`/members/${member.id}`, { action: 'correct_birth_date', birthDate }),
  ensures: ({ member, birthDate }, after) => expect(after.member(member.id).birthDate).toBe(birthDate),
});

export const moderationActions = {
  dismissReport,
  removeReportedProfile,
  reversePoints,
  suspend,
  reinstate,
  correctBirthDate,
};
