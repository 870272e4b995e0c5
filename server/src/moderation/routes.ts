import { id, line, phoneNumber, wholeNumber, type GiftCard } from '@matchmaking/contract';
import { eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import { accountOf, accountWithNumber } from '../members/lookup';
import { refused } from '../platform/refusal';
import { addGiftCard, listStock, loadCodes, offerGiftCard } from '../rewards/catalogue';
import { balanceOf } from '../rewards/ledger';
import { reports } from '../safety/tables';
import { audit, auditLines, type StaffWork } from './audit';
import {
  evidenceOf,
  NEWEST_FIRST,
  reportById,
  reportedProfile,
  reportLines,
  reversibleAwards,
  suspendedAccounts,
  UNDERAGE_THEN_OLDEST,
} from './cases';
import { decideOnMember, decideOnReport, memberDecision, reportDecision } from './decisions';
import { CONSOLE, formIn, idIn, pageOfRows, type ConsolePage } from './pages';
import { auditEntries } from './tables';

const HISTORY_ROWS = 100;

function queuePage(path: string, open: boolean): ConsolePage {
  const which = (open ? eq : ne)(reports.state, 'open');
  const order = open ? UNDERAGE_THEN_OLDEST : NEWEST_FIRST;
  return {
    path,
    view: 'queue',
    load: async (work, request) => ({
      open,
      total: await work.db.$count(reports, which),
      ...(await pageOfRows(request, (offset, count) => reportLines(work, { which, order, offset, count }))),
    }),
  };
}

const reportPage: ConsolePage = {
  path: '/reports/:id',
  view: 'report',
  async load(work, request) {
    const report = await reportById(work, idIn(request));
    return {
      report,
      account: report.memberId && (await accountOf(work, report.memberId)),
      reportCount: report.memberId && (await work.db.$count(reports, eq(reports.memberId, report.memberId))),
      profile: await reportedProfile(work, report),
      evidence: await evidenceOf(work, report.id),
      awards: await reversibleAwards(work, report),
      history: await auditLines(work, eq(auditEntries.reportId, report.id), 0, HISTORY_ROWS),
    };
  },
  async submit(work, request) {
    const decision = formIn(request, reportDecision);
    await decideOnReport(work, idIn(request), decision);
    return { done: decision.action };
  },
};

const membersPage: ConsolePage = {
  path: '/members',
  view: 'members',
  load: (work, request) => pageOfRows(request, (offset, count) => suspendedAccounts(work, offset, count)),
  // Posted, so that no number ends up in an address.
  async submit(work, request) {
    const { phone } = formIn(request, z.object({ phone: phoneNumber() }));
    const account = await accountWithNumber(work, work.services.secrets.keyOfPhone(phone));
    if (!account) throw refused('no_member', 'No member has that number.');
    return { goTo: `${CONSOLE}/members/${account.id}` };
  },
};

const memberPage: ConsolePage = {
  path: '/members/:id',
  view: 'member',
  async load(work, request) {
    const account = await accountOf(work, idIn(request));
    const which = eq(reports.memberId, account.id);
    return {
      account,
      balance: await balanceOf(work, account.id),
      reports: await reportLines(work, { which, order: NEWEST_FIRST, count: HISTORY_ROWS }),
      history: await auditLines(work, eq(auditEntries.memberId, account.id), 0, HISTORY_ROWS),
    };
  },
  async submit(work, request) {
    const decision = formIn(request, memberDecision);
    await decideOnMember(work, idIn(request), decision);
    return { done: decision.action };
  },
};

function amount(label: string): z.ZodType<number> {
  const withoutMarks = (typed: unknown): string => String(typed).replace(/₹|rs\.?|[,\s]/gi, '');
  return z.preprocess(withoutMarks, wholeNumber(label, 1, 1_000_000));
}

const stockChange = z.discriminatedUnion(
  'action',
  [
    z.object({
      action: z.literal('add_gift_card'),
      brand: line('The brand', 80).min(1, 'Enter the brand.'),
      valueInr: amount('The value'),
      pointsCost: amount('The cost'),
    }),
    z.object({ action: z.literal('offer_gift_card'), cardId: id }),
    z.object({ action: z.literal('withdraw_gift_card'), cardId: id }),
    z.object({ action: z.literal('load_codes'), cardId: id, codes: z.string('Paste at least one code.') }),
  ],
  'Choose what to do.',
);

/** Returns the change in words, for the audit log. */
async function changeStock(work: StaffWork, change: z.output<typeof stockChange>): Promise<string> {
  const titleOf = ({ brand, valueInr }: GiftCard): string => `${brand} ₹${valueInr}`;
  if (change.action === 'add_gift_card') {
    const { brand, valueInr, pointsCost } = change;
    return `${titleOf(await addGiftCard(work, { brand, valueInr, pointsCost }))} for ${pointsCost} points`;
  }
  if (change.action === 'load_codes') {
    const { card, added } = await loadCodes(work, change.cardId, change.codes);
    return `${added} for ${titleOf(card)}`;
  }
  return titleOf(await offerGiftCard(work, change.cardId, change.action === 'offer_gift_card'));
}

const giftCardsPage: ConsolePage = {
  path: '/gift-cards',
  view: 'gift-cards',
  load: async (work) => ({ cards: await listStock(work) }),
  async submit(work, request) {
    const change = formIn(request, stockChange);
    await audit(work, { action: change.action, detail: await changeStock(work, change) });
    return { done: change.action };
  },
};

const auditPage: ConsolePage = {
  path: '/audit',
  view: 'audit',
  load: (work, request) => pageOfRows(request, (offset, count) => auditLines(work, undefined, offset, count)),
};

export const consolePages: ConsolePage[] = [
  queuePage('/', true),
  queuePage('/settled', false),
  reportPage,
  membersPage,
  memberPage,
  giftCardsPage,
  auditPage,
];
