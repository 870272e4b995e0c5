import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { transact, type Work } from '../platform/work';

/** Like `transact`, but a refusal that is returned is thrown only after its consequences are committed. */
export async function transactOrRefuse<Result>(
  services: Services,
  change: (work: Work) => Promise<Result | Refusal>,
): Promise<Result> {
  const result = await transact(services, change);
  if (result instanceof Refusal) throw result;
  return result;
}
