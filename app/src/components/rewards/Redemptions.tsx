import { api, type Redemption } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { copyText } from '../../services/sharing';
import { AppText, Card, Chip, EmptyState, IconButton, PagedList, Row } from '../common';
import { RewardRow } from './RewardRow';
import { dateOf, giftCardName, pointsText } from './rewardText';
import { useRewardsList } from './useRewardsList';

export const REDEMPTION_TONES = { issued: 'success', pending: 'warning', failed: 'error' } as const;

function RedemptionCard({
  redemption: { state, code, giftCard, createdAt },
}: {
  redemption: Redemption;
}): ReactElement {
  const card = giftCardName(giftCard);
  return (
    <Card>
      <RewardRow
        icon="ticket"
        title={card}
        trailing={<Chip tone={REDEMPTION_TONES[state]} label={t(`rewards.redemptions.state.${state}`)} />}
      >
        <AppText variant="small" color="muted">
          {pointsText(giftCard.pointsCost)}
        </AppText>
        <AppText variant="small" color="muted">
          {dateOf(createdAt)}
        </AppText>
      </RewardRow>
      {code ? (
        <Row justify="space-between" style={styles.code}>
          <AppText selectable variant="strong" color="peach">
            {code}
          </AppText>
          <IconButton
            icon="copy-outline"
            label={t('rewards.redemptions.copy', { card })}
            onPress={() => copyText(code, t('rewards.redemptions.copied'))}
          />
        </Row>
      ) : (
        <AppText variant="small" color="secondary">
          {t(`rewards.redemptions.outcome.${state}`)}
        </AppText>
      )}
    </Card>
  );
}

export function Redemptions({ header }: { header: ReactElement }): ReactElement {
  const redemptions = useRewardsList(api.redemptions);
  return (
    <PagedList
      header={header}
      query={redemptions}
      items={redemptions.items}
      keyOf={({ id }) => id}
      renderItem={(redemption) => <RedemptionCard redemption={redemption} />}
      empty={
        <EmptyState
          icon="ticket-outline"
          title={t('rewards.redemptions.emptyTitle')}
          message={t('rewards.redemptions.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  code: { padding: space.sm, paddingLeft: space.lg, borderRadius: radius.sm, backgroundColor: colors.page },
});
