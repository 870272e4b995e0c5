import type { MyProfile, Power } from '@matchmaking/contract';
import type { MemberWork } from '../members/member';
import { forbidden, type Refusal } from '../platform/refusal';
import { factsForActing, type ActingFacts } from './facts';
import { see } from './sight';

type Role = MyProfile['role'];

/** A profile that the signed-in member holds or represents. */
export interface Acting extends ActingFacts {
  role: Role;
  /** Whatever the member sends for it must be vouched. A holder can be its broker too. */
  actsAsBroker: boolean;
  powers: Power[];
}

const POWERS: Record<Role, Power[]> = {
  holder: ['browse', 'edit', 'sendInterest', 'answer', 'govern'],
  helper: ['browse', 'edit', 'sendInterest'],
  broker: ['browse', 'sendInterest'],
};

const WITHOUT: Record<Power, string> = {
  browse: 'You do not represent this profile.',
  edit: 'Only the person who holds this profile, or their family helper, can do that.',
  sendInterest: 'You cannot send interests for this profile.',
  introduce: "Only this profile's broker can introduce it.",
  answer: 'Only the person who holds this profile can answer for it.',
  govern: 'Only the person who holds this profile can change that.',
};

function powersOf(role: Role, actsAsBroker: boolean, brokerMode: boolean): Power[] {
  if (!actsAsBroker) return POWERS[role];
  return brokerMode
    ? [...POWERS[role], 'introduce']
    : POWERS[role].filter((power) => power !== 'sendInterest');
}

/** Those of the profiles that the member may act for. */
export async function actingFor(work: MemberWork, ids: readonly string[]): Promise<Map<string, Acting>> {
  const { id: viewerId, numberKey: viewerKey } = work.member;
  const acting = new Map<string, Acting>();
  for (const profile of await factsForActing(work.db, { viewerId, viewerKey, ids })) {
    const delegateRole = profile.holderActive && !profile.blocksViewer ? profile.delegateRole : null;
    const role: Role | null = profile.holderId === viewerId ? 'holder' : delegateRole;
    if (!role) continue;
    const actsAsBroker = profile.delegateRole === 'broker';
    const powers = powersOf(role, actsAsBroker, profile.viewerBrokerMode);
    acting.set(profile.id, Object.assign(profile, { role, actsAsBroker, powers }));
  }
  return acting;
}

export function brokerModeIsOff(): Refusal {
  return forbidden('broker_mode_off', 'Switch on broker mode first.');
}

/** Why the member may not do this for a profile that they can see, if they may not. */
export function powerRefusal(acting: Acting | undefined, power: Power): Refusal | undefined {
  if (acting?.powers.includes(power)) return undefined;
  if (acting?.actsAsBroker && (power === 'sendInterest' || power === 'introduce')) return brokerModeIsOff();
  return forbidden('not_allowed', WITHOUT[acting ? power : 'browse']);
}

/** The one policy on who may act for a profile. */
export async function actFor(work: MemberWork, id: string, power: Power): Promise<Acting> {
  const acting = (await actingFor(work, [id])).get(id);
  if (!acting) await see(work, id);
  const refusal = powerRefusal(acting, power);
  if (refusal || !acting) throw refusal;
  return acting;
}

/** A broker sees only the approaches that they carry. */
export function seesWholeInbox(acting: Acting): boolean {
  return acting.role !== 'broker';
}
