import type { Person, ProfileAction, ProfileDetail } from '@matchmaking/contract';
import { and, eq } from 'drizzle-orm';
import { actFor, seesWholeInbox, type Acting } from '../access/acting';
import { shownFieldsOf, standingOf } from '../access/cards';
import { interestRefusal, introductionRefusal, requestRefusal, seesPending } from '../access/contact';
import { see, type Sighting } from '../access/sight';
import { movesOn } from '../approaches/moves';
import { approaches } from '../approaches/tables';
import { conversations } from '../chat/tables';
import { connectionTo } from '../members/connection';
import type { MemberWork } from '../members/member';
import { members } from '../members/tables';
import { particularsOf } from './particulars';

type Dealings = Pick<ProfileDetail, 'standing' | 'actions' | 'obstacle' | 'introducedBy'>;

const NO_DEALINGS: Dealings = { standing: null, actions: [], obstacle: null, introducedBy: null };
const named = { userId: members.id, name: members.name };

async function underWay(
  work: MemberWork,
  acting: Acting,
  other: Sighting,
): Promise<{ actions: ProfileAction[]; introducedBy: Person | null }> {
  if (other.pending && seesPending(work, acting, other)) {
    const [row] = await work.db
      .select({ approach: approaches, broker: named })
      .from(approaches)
      .leftJoin(members, and(eq(members.id, approaches.carrierId), eq(approaches.vouched, true)))
      .where(eq(approaches.id, other.pending.id));
    const moves = row ? movesOn(work, acting, row.approach) : [];
    const actions: ProfileAction[] = moves.includes('accept') ? ['answer'] : [];
    if (moves.includes('withdraw')) actions.push('withdraw');
    return { actions, introducedBy: row?.broker ?? null };
  }
  if (!other.conversationId || !seesWholeInbox(acting)) return { actions: [], introducedBy: null };
  const [broker] = await work.db
    .select(named)
    .from(conversations)
    .innerJoin(members, eq(members.id, conversations.brokerId))
    .where(eq(conversations.id, other.conversationId));
  return { actions: acting.powers.includes('answer') ? ['chat'] : [], introducedBy: broker ?? null };
}

/** Offers only what the policy would allow, by asking it. */
async function dealingsOf(work: MemberWork, acting: Acting, other: Sighting): Promise<Dealings> {
  const standing = standingOf(work, acting, other);
  const { actions, introducedBy } = await underWay(work, acting, other);
  const obstacle = interestRefusal(work, acting, other);
  if (!obstacle) actions.push('sendInterest');
  if (!requestRefusal(work, acting, other)) actions.push('askBroker');
  if (!introductionRefusal(work, acting, other)) actions.push('introduce');
  if (acting.powers.includes('edit') && other.holderId !== acting.holderId) actions.push('mark');
  const isIdle = standing.status === 'none' || standing.status === 'resting';
  return { standing, actions, introducedBy, obstacle: isIdle && obstacle ? obstacle.message : null };
}

export async function readProfile(work: MemberWork, id: string, actingId?: string): Promise<ProfileDetail> {
  const acting = actingId && actingId !== id ? await actFor(work, actingId, 'browse') : undefined;
  const profile = await see(work, id, acting);
  const particulars = await particularsOf(work, profile);
  const { relation, holderId } = profile;
  return {
    ...shownFieldsOf(work, profile, particulars),
    ...(await connectionTo(work, profile.holderNode, profile.degree)),
    ...(acting ? await dealingsOf(work, acting, profile) : NO_DEALINGS),
    isMine: profile.isMine,
    managedBy: relation === 'self' ? null : { userId: holderId, name: particulars.holderName, relation },
    representatives: particulars.representatives,
  };
}
