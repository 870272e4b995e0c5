import { tidyLine, type GiftCard, type Page, type PageQuery } from '@matchmaking/contract';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { only } from '../platform/database/statement';
import { byOffset } from '../platform/paging';
import { invalid, notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { giftCards, giftCodes } from './tables';

const MAX_CODES_AT_ONCE = 2000;
const MAX_CODE_LENGTH = 200;

export const GIFT_CARD_FIELDS = {
  id: giftCards.id,
  brand: giftCards.brand,
  valueInr: giftCards.valueInr,
  pointsCost: giftCards.pointsCost,
};

export function listGiftCards(work: Work, query: PageQuery): Promise<Page<GiftCard>> {
  return byOffset(work, query, (offset, count) =>
    work.db
      .select(GIFT_CARD_FIELDS)
      .from(giftCards)
      .where(eq(giftCards.active, true))
      .orderBy(giftCards.pointsCost, giftCards.brand, giftCards.id)
      .offset(offset)
      .limit(count),
  );
}

export type StockedCard = GiftCard & { active: boolean; inStock: number };

export function listStock(work: Work): Promise<StockedCard[]> {
  const unissued = and(eq(giftCodes.giftCardId, giftCards.id), isNull(giftCodes.issuedAt));
  return work.db
    .select({ ...GIFT_CARD_FIELDS, active: giftCards.active, inStock: work.db.$count(giftCodes, unissued) })
    .from(giftCards)
    .orderBy(desc(giftCards.active), giftCards.pointsCost, giftCards.brand, giftCards.id);
}

export async function addGiftCard(work: Work, card: Omit<GiftCard, 'id'>): Promise<GiftCard> {
  return only(await work.db.insert(giftCards).values(card).returning(GIFT_CARD_FIELDS));
}

export async function offerGiftCard(work: Work, id: string, active: boolean): Promise<GiftCard> {
  const [card] = await work.db
    .update(giftCards)
    .set({ active })
    .where(eq(giftCards.id, id))
    .returning(GIFT_CARD_FIELDS);
  if (!card) throw notFound();
  return card;
}

/** Adds pasted codes, one a line: all of them, or none with the line at fault named. */
export async function loadCodes(
  work: Work,
  giftCardId: string,
  pasted: string,
): Promise<{ card: GiftCard; added: number }> {
  const { secrets } = work.services;
  const [card] = await work.db.select(GIFT_CARD_FIELDS).from(giftCards).where(eq(giftCards.id, giftCardId));
  if (!card) throw notFound();

  const lines = pasted
    .split(/\r\n?|\n/)
    .map((text, place) => ({ code: tidyLine(text), number: place + 1 }))
    .filter(({ code }) => code);
  if (lines.length === 0) throw invalid('codes', 'Paste at least one code.');
  if (lines.length > MAX_CODES_AT_ONCE) {
    throw invalid('codes', `Paste at most ${MAX_CODES_AT_ONCE} codes at a time. Nothing was added.`);
  }
  const faultAt = (number: number | undefined, fault: string): Error =>
    invalid('codes', `Line ${number} ${fault}. Nothing was added.`);

  const lineOfHash = new Map<string, number>();
  const rows = lines.map(({ code, number }) => {
    if (code.length > MAX_CODE_LENGTH) throw faultAt(number, `is longer than ${MAX_CODE_LENGTH} characters`);
    const codeHash = secrets.sign(`gift code ${code.replace(/[\s-]/g, '').toUpperCase()}`);
    if (lineOfHash.has(codeHash)) throw faultAt(number, `repeats line ${lineOfHash.get(codeHash)}`);
    lineOfHash.set(codeHash, number);
    return { giftCardId, codeHash, sealedCode: secrets.seal(code) };
  });

  const added = await work.db
    .insert(giftCodes)
    .values(rows)
    .onConflictDoNothing()
    .returning({ codeHash: giftCodes.codeHash });
  for (const { codeHash } of added) lineOfHash.delete(codeHash);
  if (lineOfHash.size > 0) throw faultAt([...lineOfHash.values()][0], 'is a code that was loaded before');
  return { card, added: added.length };
}

/** Takes the oldest code out of stock, if any is left. */
export async function takeCode(work: Work, giftCardId: string): Promise<string | undefined> {
  const [code] = await work.db
    .select({ id: giftCodes.id })
    .from(giftCodes)
    .where(and(eq(giftCodes.giftCardId, giftCardId), isNull(giftCodes.issuedAt)))
    .orderBy(giftCodes.seq)
    .limit(1)
    .for('update', { skipLocked: true });
  if (code) await work.db.update(giftCodes).set({ issuedAt: work.now }).where(eq(giftCodes.id, code.id));
  return code?.id;
}
