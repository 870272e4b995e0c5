import { api } from '@matchmaking/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { OtherProfile } from '../../components/profileDetail/OtherProfile';
import { OwnPreview } from '../../components/profileDetail/OwnPreview';
import { SafetySheet } from '../../components/safety/SafetySheet';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useIsHidden } from '../../hooks/useOutboxEntries';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { refreshReads } from '../../services/api/readCache';

/** Pausing a profile, or blocking the viewer, must not be a way to escape a report. */
function Unavailable({ profileId, onBack }: { profileId: string; onBack: () => void }): ReactElement {
  const [isReporting, setReporting] = useState(false);
  const name = t('approaches.thisMember');
  return (
    <>
      <EmptyState
        icon="moon-outline"
        title={t('profiles.profileDetail.goneTitle')}
        message={t('profiles.profileDetail.goneMessage')}
        action={{ label: t('profiles.profileDetail.goBack'), onPress: onBack }}
        secondaryAction={{ label: t('safety.reportName', { name }), onPress: () => setReporting(true) }}
      />
      <SafetySheet
        reportOnly
        visible={isReporting}
        onClose={() => setReporting(false)}
        target={{ profileId }}
        name={name}
      />
    </>
  );
}

export function ProfileDetail({ route, navigation }: ScreenProps<'ProfileDetail'>): ReactElement {
  const { profileId: id, as } = route.params;
  const active = useActiveProfile();
  const isHidden = useIsHidden();
  const actingId = as === undefined ? active.profile?.id : (as ?? undefined);
  const awaitsActive = as === undefined && active.query.isPending;
  const query = useRead(api.profile, awaitsActive ? null : { params: { id }, query: { as: actingId } });
  const isNotFound = query.error?.status === 404;
  const isGone = isNotFound || isHidden(id, query.data?.managedBy?.userId);
  const profile = isGone || query.error?.kind === 'refused' ? undefined : query.data;

  // The card that led here is out of date.
  useEffect(() => {
    if (isNotFound) void refreshReads({ queryKey: [api.feed.topic, api.feed.path] });
  }, [isNotFound]);

  // One client of a broker can be a match for another, and is then shown like anyone else.
  const isPreview = profile?.isMine && (!profile.standing || profile.degree === null);
  if (profile) {
    return isPreview ? (
      <OwnPreview profile={profile} />
    ) : (
      <OtherProfile profile={profile} actingId={actingId} />
    );
  }
  return (
    <Screen title={t('profiles.profileDetail.title')}>
      {isGone ? (
        <Unavailable profileId={id} onBack={navigation.goBack} />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
