import { api } from '@matchmaking/contract';
import { useEffect, type ReactElement } from 'react';
import { Button, ErrorState, LoadingState, Stack } from '../components/common';
import { useAppServices } from '../hooks/useAppServices';
import { useRead } from '../hooks/useRead';
import { t } from '../i18n';
import { signOut } from '../services/signOut';
import { confirmAccount, useSession } from '../store/session';
import { useTurnedAway } from '../store/turnedAway';
import { RootStack } from './RootStack';

function MemberRoot(): ReactElement {
  const me = useRead(api.me);
  const confirmedId = useSession((session) => session.userId);
  const userId = me.data?.userId;
  useEffect(() => {
    if (userId) confirmAccount(userId);
  }, [userId]);

  if (me.data && confirmedId === userId)
    return <RootStack stage={me.data.onboarded ? 'main' : 'onboarding'} />;
  if (!me.error) return <LoadingState />;
  return (
    <Stack grow justify="center">
      <Stack>
        <ErrorState error={me.error} onRetry={me.refetch} />
        <Button variant="quiet" label={t('common.signOut')} onPress={signOut} />
      </Stack>
    </Stack>
  );
}

/** Chooses the stage from what the session's token opens. */
export function Root(): ReactElement {
  useAppServices();
  const { token, scope } = useSession();
  const isTurnedAway = useTurnedAway(({ refusal }) => refusal !== null);
  if (isTurnedAway) return <RootStack stage="turnedAway" />;
  return scope === 'member' ? <MemberRoot key={token} /> : <RootStack stage={scope ?? 'signedOut'} />;
}
