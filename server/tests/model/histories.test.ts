// MODEL_SEED and MODEL_STEPS choose the history. MODEL_AUDIT_EVERY=1 reads every view after every step,
// and MODEL_STORY=1 prints the steps of a history that passes too.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Dice } from './dice';
import { History } from './history';

const { MODEL_SEED = 1, MODEL_STEPS = 300, MODEL_AUDIT_EVERY = 160, MODEL_STORY } = process.env;
const size = { steps: Number(MODEL_STEPS), auditEvery: Number(MODEL_AUDIT_EVERY) };

it('keeps every invariant through a long random history of every action', { timeout: 0 }, async () => {
  const histories: History[] = [];
  const keepsInvariants = fc.asyncProperty(fc.gen(), (draw) => {
    histories.unshift(new History(new Dice(draw)));
    return histories[0].run(size);
  });
  // Each choice depends on all before it, so a failing history is told rather than shrunk.
  const settings = { seed: Number(MODEL_SEED), numRuns: 1, unbiased: true, endOnFailure: true };
  const { failed, errorInstance } = await fc.check(keepsInvariants, settings);

  const [{ story, neverSucceeded }] = histories;
  if (failed || MODEL_STORY) console.log([`Seed ${MODEL_SEED}`, ...story].join('\n'));
  if (failed) throw errorInstance;
  expect(neverSucceeded, 'actions that never succeeded').toEqual([]);
});
