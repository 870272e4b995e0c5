import { api, type GiftCard } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { celebrate } from '../../services/haptics';
import { confirm, toast } from '../../store/overlays';
import { AppText, Button, Card, EmptyState, PagedList } from '../common';
import { REDEMPTION_TONES } from './Redemptions';
import { RewardRow } from './RewardRow';
import { giftCardName, grouped, pointsText } from './rewardText';
import { useRewardsList } from './useRewardsList';

interface CatalogueProps {
  header: ReactElement;
  available: number;
  onRedeemed: () => void;
}

export function Catalogue({ header, available, onRedeemed }: CatalogueProps): ReactElement {
  const cards = useRewardsList(api.giftCards);
  const redeem = useWrite(api.redeem);
  const [chosenId, setChosenId] = useState<string>();

  const askToRedeem = async (card: GiftCard): Promise<void> => {
    const isSure = await confirm({
      icon: 'gift',
      title: t('rewards.cards.question', { card: giftCardName(card) }),
      message: t('rewards.cards.effect', {
        cost: pointsText(card.pointsCost),
        left: pointsText(available - card.pointsCost),
      }),
      confirmLabel: t('rewards.cards.redeem'),
    });
    if (!isSure) return;
    setChosenId(card.id);
    const answer = await redeem.run({ body: { giftCardId: card.id } });
    if (answer.status !== 'sent') return;
    const { state } = answer.reply;
    if (state === 'issued') celebrate();
    toast(t(`rewards.redemptions.outcome.${state}`), REDEMPTION_TONES[state]);
    onRedeemed();
  };

  const renderCard = (card: GiftCard): ReactElement => {
    const shortfall = card.pointsCost - available;
    const isRedeeming = redeem.isPending && card.id === chosenId;
    return (
      <Card>
        <RewardRow
          icon="gift"
          tone="teal"
          title={giftCardName(card)}
          trailing={
            <Button
              variant="secondary"
              compact
              label={t('rewards.cards.redeem')}
              spokenLabel={t('rewards.cards.redeemNamed', { card: giftCardName(card) })}
              loading={isRedeeming}
              disabled={!isRedeeming && (shortfall > 0 || redeem.isPending)}
              onPress={() => askToRedeem(card)}
            />
          }
        >
          <AppText variant="small" tone="teal">
            {pointsText(card.pointsCost)}
          </AppText>
          {shortfall > 0 && (
            <AppText variant="small" color="muted">
              {t('rewards.cards.short', { points: grouped(shortfall) })}
            </AppText>
          )}
        </RewardRow>
      </Card>
    );
  };

  return (
    <PagedList
      header={header}
      query={cards}
      items={cards.items}
      keyOf={({ id }) => id}
      renderItem={renderCard}
      empty={
        <EmptyState
          icon="gift-outline"
          title={t('rewards.cards.emptyTitle')}
          message={t('rewards.cards.emptyMessage')}
        />
      }
    />
  );
}
