import { api, LIMITS, type RouteReply } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { confirm } from '../../store/overlays';
import { EmptyState, SwitchRow } from '../common';

export type BrokerSummary = RouteReply<typeof api.brokerSummary>;

export function BrokerModeOffer(): ReactElement {
  const update = useWrite(api.updateMe);
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t('broker.mode.offTitle')}
      message={t('broker.mode.offMessage', { points: LIMITS.matchPoints })}
      action={{ label: t('broker.mode.switchOn'), onPress: () => update.run({ body: { brokerMode: true } }) }}
    />
  );
}

export function BrokerModeSwitch({ summary }: { summary: BrokerSummary }): ReactElement {
  const update = useWrite(api.updateMe);
  const { openApproaches, requestsWaiting } = summary;
  const switchOff = async (): Promise<void> => {
    const effects = [
      openApproaches > 0 && t('broker.mode.closes', { count: openApproaches }),
      requestsWaiting > 0 && t('broker.mode.closesRequests', { count: requestsWaiting }),
      t('broker.mode.keeps'),
    ];
    const isSure = await confirm({
      title: t('broker.mode.question'),
      message: effects.filter(Boolean).join(' '),
      confirmLabel: t('broker.mode.switchOff'),
      danger: true,
    });
    if (isSure) await update.run({ body: { brokerMode: false } });
  };
  return (
    <SwitchRow
      icon="shield-checkmark-outline"
      title={t('broker.mode.title')}
      caption={t('broker.mode.caption')}
      value
      disabled={update.isPending}
      onChange={switchOff}
    />
  );
}
