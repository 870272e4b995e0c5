import { api, type Gender } from '@matchmaking/contract';
import type { Page } from 'playwright-core';
import { drawPortrait } from '../../server/src/demo/portraits/portrait';
import type { World } from '../../server/tests/support';

export const SMALL_PHONE = { viewport: { width: 320, height: 640 } };
/** A phone of 360 points, with the page at 150%. */
export const ZOOMED_PHONE = { viewport: { width: 240, height: 500 } };

export const portrait = (name: string, gender: Gender, take = 0) =>
  drawPortrait({ name, gender, religion: 'Hindu' }, take);

/** A member whose published profile has photos. */
export async function pictured(
  world: World,
  name: string,
  gender: Gender,
  fields?: Parameters<World['join']>[2],
  photos = 1,
) {
  const person = await world.join(name, gender, fields);
  for (let take = 0; take < photos; take++) {
    await person.call(api.addPhoto, {
      params: { id: person.profileId },
      photo: await portrait(name, gender, take),
    });
  }
  return person;
}

/** A member without a profile, who may be named on paths. */
export async function connector(world: World, name: string) {
  const person = await world.join(name);
  await person.call(api.updateMe, { body: { showAsConnector: true } });
  return person;
}

export const card = (page: Page, firstName: string) =>
  page.getByRole('button', { name: new RegExp(`^${firstName}, \\d`) });

/** The first names on the cards in view, from the top. The list recycles rows, so the page's order says nothing. */
export async function namesShown(page: Page) {
  const cards = await page
    .getByRole('button', { name: /^\p{L}+, \d\d/u })
    .evaluateAll((found) =>
      found.map((one) => ({ top: one.getBoundingClientRect().top, text: (one as HTMLElement).innerText })),
    );
  return cards.sort((a, b) => a.top - b.top).map(({ text }) => text.match(/(\p{L}+), \d/u)![1]);
}

export const clippedLabels = (page: Page) =>
  page
    .locator('[dir=auto]')
    .evaluateAll((texts) =>
      texts.filter((one) => one.scrollWidth > one.clientWidth).map((one) => one.textContent),
    );
