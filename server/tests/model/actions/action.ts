import type { Facts, Member, Profile } from '../facts';
import type { Outcome, Stage } from '../stage';

/** What the rules ask of an attempt, by name. `undefined` where they leave the answer open. */
type Needs = Record<string, boolean | undefined>;

export interface Option {
  by?: Member;
}

export interface Action<Chosen extends Option = Option> {
  /** How often it is chosen once it has succeeded. With 0 it happens once in a history. */
  weight: number;
  /** The attempts that could be made now, allowed or not. */
  options(stage: Stage): Chosen[];
  /** An attempt must succeed when all are met, and be refused when one is not. */
  needs?(option: Chosen, facts: Facts): Needs;
  /** Marks the attempts with the most to undo, which are preferred. */
  isTelling?(option: Chosen, facts: Facts): boolean;
  act(option: Chosen, stage: Stage): Promise<Outcome>;
  /** Checks a success. The option's rows are those from before it. */
  ensures?(option: Chosen, after: Facts, before: Facts): void;
  /** Checks the wording of a refusal. */
  refuses?(option: Chosen, outcome: Outcome, before: Facts): void;
  /** Signing in spends a code even when what follows is refused. */
  signsIn?: true;
}

export function action<Chosen extends Option>(definition: Action<Chosen>): Action {
  return definition;
}

export const byEveryone = ({ facts }: Stage) => facts.activeMembers.map((by) => ({ by }));

/** Those who hold a profile or ever represented it, and one member at random. */
export function circleOf({ facts, dice }: Stage, ...profiles: Profile[]) {
  const outsider = dice.pick(facts.activeMembers);
  const hasTie = (member: Member, profile: Profile) =>
    profile.holder === member ||
    facts.representations.some((row) => row.delegateId === member.id && row.profileId === profile.id);
  return facts.activeMembers.filter(
    (member) => member === outsider || profiles.some((profile) => hasTie(member, profile)),
  );
}

export function forEachProfile(stage: Stage) {
  return stage.facts.liveProfiles.flatMap((profile) =>
    circleOf(stage, profile).map((by) => ({ by, profile })),
  );
}

export function forEachPair(stage: Stage) {
  return forEachProfile(stage).flatMap(({ by, profile: from }) =>
    stage.facts.liveProfiles.filter((to) => to !== from).map((to) => ({ by, from, to })),
  );
}

export const at = ({ id }: { id: string }) => ({ params: { id } });
