import { api, type Invite as InviteRecord } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  Chip,
  PagedList,
  Screen,
  Section,
  Stack,
  UnsentWrites,
} from '../../components/common';
import { InviteActions } from '../../components/rewards/InviteActions';
import { InviteContactSheet } from '../../components/rewards/InviteContactSheet';
import { RewardRow } from '../../components/rewards/RewardRow';
import { dateOf } from '../../components/rewards/rewardText';
import { usePagedRead, useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useSavedNames } from '../../store/savedNames';

function InvitedContact({ invite: { id, state, createdAt } }: { invite: InviteRecord }): ReactElement {
  const name = useSavedNames()[id] ?? t('rewards.invite.unnamed');
  return (
    <Card>
      <RewardRow
        icon="person"
        title={name}
        trailing={
          <Chip
            tone={state === 'joined' ? 'success' : 'neutral'}
            label={t(`rewards.invite.state.${state}`)}
          />
        }
      >
        <AppText variant="small" color="muted">
          {dateOf(createdAt)}
        </AppText>
      </RewardRow>
    </Card>
  );
}

export function Invite(): ReactElement {
  const me = useRead(api.me).data;
  const invites = usePagedRead(api.invites);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Screen title={t('rewards.invite.title')} scroll={false}>
      <PagedList
        query={invites}
        items={invites.items}
        keyOf={({ id }) => id}
        renderItem={(invite) => <InvitedContact invite={invite} />}
        header={
          <Stack gap="xxl">
            {me && <InviteActions me={me} />}
            <Section title={t('rewards.invite.listTitle')}>
              <Button
                variant="secondary"
                icon="person-add-outline"
                label={t('rewards.invite.contact')}
                onPress={() => setChoosing(true)}
              />
              <UnsentWrites routes={[api.recordInvite]} />
            </Section>
          </Stack>
        }
        empty={
          <AppText variant="small" color="muted" center>
            {t('rewards.invite.none')}
          </AppText>
        }
      />
      <InviteContactSheet visible={isChoosing} onClose={() => setChoosing(false)} />
    </Screen>
  );
}
