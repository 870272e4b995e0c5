import { api } from '@matchmaking/contract';
import { expect } from 'vitest';
import type { Conversation, Facts, Profile } from '../facts';
import { yearsOld } from '../oracle/network';
import type { Stage } from '../stage';
import { uniqueWord } from '../words';
import { action, at, circleOf } from './action';

function inConversations(stage: Stage) {
  return stage.facts.conversations.flatMap((thread) =>
    circleOf(stage, ...[thread.a, thread.b].filter(Boolean)).map((by) => ({ by, thread })),
  );
}

type InConversation = ReturnType<typeof inConversations>[number];

const writerNeeds = ({ by, thread }: InConversation) => ({
  isASide: by.id === thread.memberA || by.id === thread.memberB,
  isActive: thread.state === 'active',
});

const sendMessage = action({
  weight: 6,
  options: inConversations,
  needs: writerNeeds,
  async act({ by, thread }, stage) {
    const body = uniqueWord('Message');
    const outcome = await stage.repeatably(by, async () => {
      const ack = await stage.socketOf(by).send(thread.id, body, body);
      return { ok: ack.ok, text: JSON.stringify(ack.ok ? [ack.message.id, ack.message.body] : ack) };
    });
    for (const side of outcome.ok ? [thread.a, thread.b] : []) {
      await stage.socketOf(side.holder).waitFor('message:new', (message) => message.body === body);
    }
    return outcome;
  },
  ensures: ({ by, thread }, after) =>
    expect(after.messages.at(-1)).toMatchObject({ conversationId: thread.id, senderId: by.id }),
});

const readMessages = action({
  weight: 2,
  options: ({ facts }) =>
    facts.messages
      .filter(
        ({ readAt, conversationId }) => !readAt && facts.conversation(conversationId).state === 'active',
      )
      .map((message) => {
        const { a, b } = facts.conversation(message.conversationId);
        return { by: a.holderId === message.senderId ? b.holder : a.holder, message };
      }),
  async act({ by, message }, stage) {
    stage
      .socketOf(by)
      .socket.emit('message:read', { conversationId: message.conversationId, messageId: message.id });
    const sender = stage.socketOf(stage.facts.member(message.senderId));
    await sender.waitFor('message:read', ({ messageId }) => messageId === message.id);
    return { ok: true, text: '' };
  },
  ensures: ({ message }, after) =>
    expect(after.messages.find(({ id }) => id === message.id)?.readAt).toEqual(after.now),
});

function mayMarry(facts: Facts, profile: Profile | undefined) {
  if (!profile) return false;
  const isOldEnough = profile.gender !== 'male' || yearsOld(profile.birthDate, facts.today) >= 21;
  return isOldEnough && !profile.onHold && profile.state !== 'matched';
}

function expectBrokerPaid({ brokerId, a, b, id }: Conversation, after: Facts, before: Facts) {
  const paid = after.ledger.slice(before.ledger.length).map(({ memberId, delta }) => [memberId, delta]);
  const subjects = [a.subjectKey, b.subjectKey].sort().join();
  const isRepeat = before.conversations.some(
    (row) =>
      row.matchedAt && row.id !== id && [row.a?.subjectKey, row.b?.subjectKey].sort().join() === subjects,
  );
  if (!brokerId || subjects.includes(before.member(brokerId).numberKey)) return expect(paid).toEqual([]);
  if (isRepeat) return;
  expect(paid, 'the broker earns 500').toEqual([[brokerId, 500]]);
  if (a.holderId === brokerId || b.holderId === brokerId) {
    expect(after.reports.at(-1)?.pointsEntryId, 'a moderator is asked').toBe(after.ledger.at(-1)?.id);
  }
}

function confirming(weight: number, isSecond: boolean, isBrokered: boolean) {
  const sides = ({ by, thread }: InConversation) =>
    by.id === thread.memberA
      ? { mine: thread.a, theirs: thread.b, theyConfirmed: !!thread.confirmedBAt }
      : { mine: thread.b, theirs: thread.a, theyConfirmed: !!thread.confirmedAAt };
  return action({
    weight,
    options: (stage) =>
      inConversations(stage)
        .filter(({ thread }) => !thread.matchedAt && !!thread.brokerId === isBrokered)
        .filter((option) => sides(option).theyConfirmed === isSecond),
    needs: (option, facts) => ({
      ...writerNeeds(option),
      mayMarry: mayMarry(facts, sides(option).mine),
      otherMayMarry: !isSecond || mayMarry(facts, sides(option).theirs),
    }),
    isTelling: ({ thread }, { approaches }) =>
      approaches.some(
        ({ state, a, b }) =>
          state === 'pending' && [a, b].some((side) => side === thread.a || side === thread.b),
      ),
    act: ({ by, thread }, stage) => stage.write(by, api.confirmMatch, at(thread)),
    ensures({ thread }, after, before) {
      const { a, b, matchedAt } = after.conversation(thread.id);
      expect(!!matchedAt, 'the second confirmation makes the match').toBe(isSecond);
      if (!isSecond) return expect(after.ledger).toEqual(before.ledger);
      expect([a.state, b.state]).toEqual(['matched', 'matched']);
      expectBrokerPaid(thread, after, before);
    },
  });
}

const retractMatch = action({
  weight: 1,
  options: (stage) =>
    inConversations(stage).filter(({ thread }) => thread.confirmedAAt || thread.confirmedBAt),
  needs: (option) => ({ ...writerNeeds(option), notYetMatched: !option.thread.matchedAt }),
  act: ({ by, thread }, stage) => stage.write(by, api.retractMatch, at(thread)),
  ensures: ({ by, thread }, after) =>
    expect(
      after.conversation(thread.id)[by.id === thread.memberA ? 'confirmedAAt' : 'confirmedBAt'],
    ).toBeNull(),
});

export const chatActions = {
  sendMessage,
  readMessages,
  proposeMatch: confirming(2, false, false),
  proposeBrokeredMatch: confirming(3, false, true),
  completeMatch: confirming(4, true, false),
  completeBrokeredMatch: confirming(6, true, true),
  retractMatch,
};
