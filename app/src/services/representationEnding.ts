import { api, type RepresentationRow } from '@matchmaking/contract';
import { t } from '../i18n';
import { confirm, toast } from '../store/overlays';
import { queueOrExplain } from './outbox';

/** Asks, then ends a representation from either side, or takes back a request for one. */
export async function endRepresentation(
  { id, state, direction, role }: RepresentationRow,
  name: string,
): Promise<void> {
  const isRequest = state === 'requested';
  const words = isRequest ? 'takeBack' : 'end';
  const isSure = await confirm({
    title: t(isRequest ? 'representation.takeBack.question' : `representation.end.${direction}`, { name }),
    message: isRequest ? undefined : t(`representation.end.${role}`),
    confirmLabel: t(`representation.${words}.button`),
    cancelLabel: t('representation.end.keep'),
    danger: true,
  });
  if (!isSure) return;
  const label = t(`representation.${words}.label`, { name });
  const { status } = await queueOrExplain(api.endRepresentation, { params: { id } }, { label });
  if (status === 'sent') toast(t(`representation.${words}.done`));
}
