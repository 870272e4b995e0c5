import { api } from '@matchmaking/contract';
import type { Person } from '../../server/tests/support';
import * as onPage from './chatting';
import { shown } from './matches';
import type { Visit } from './visit';

type Name = string | RegExp;

export const button = ({ page }: Visit, name: Name) => onPage.button(page, name);
export const openTab = ({ page }: Visit, name: string) => onPage.openTab(page, name);
export const openFromMore = ({ page }: Visit, row: string) => onPage.openFromMore(page, row);
export const shownText = ({ page }: Visit, text: Name) => shown(page, text).first();

export function answerDialog({ page }: Visit, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function sendInterest(from: Person, to: Person, note?: string) {
  const body = { fromProfileId: from.profileId, toProfileId: to.profileId, note };
  return (await from.call(api.sendInterest, { body })).id;
}

export async function introduce(broker: Person, client: Person, target: Person, note?: string) {
  const body = { profileAId: client.profileId, profileBId: target.profileId, vouched: true, note };
  return (await broker.call(api.introduce, { body })).id;
}
