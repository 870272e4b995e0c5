import type { Work } from '../platform/work';

/** The signed-in member, as read when the request arrived. */
export interface Member {
  id: string;
  node: number;
  numberKey: string;
  name: string;
  birthDate: string;
  hasSynced: boolean;
}

export interface MemberWork extends Work {
  readonly member: Member;
  readonly sessionId: string;
}
