import { randomUUID } from 'node:crypto';
import { transact } from '../../src/platform/work';
import { addGiftCard, loadCodes } from '../../src/rewards/catalogue';
import type { World } from '../support';

export function stockCard(world: World, pointsCost: number, stock: number) {
  const codes = Array.from({ length: stock }, () => `GIFT-${randomUUID()}`);
  return transact(world.services, async (work) => {
    const { id } = await addGiftCard(work, { brand: 'Kagaz Books', valueInr: 500, pointsCost });
    if (stock > 0) await loadCodes(work, id, codes.join('\n'));
    return { codes, body: { giftCardId: id } };
  });
}
