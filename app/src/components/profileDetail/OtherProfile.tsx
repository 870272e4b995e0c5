import { api, firstNameOf, type ProfileDetail } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { setShortlisted, useMarks } from '../../hooks/useMarks';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { ApproachActions } from '../approaches/ApproachActions';
import { IconButton, Screen, SettingsGroup, SettingsRow, useIsCramped } from '../common';
import { HidingRows } from '../profiles/ProfileMenu';
import { isOwnProfile } from '../profiles/profileRole';
import { UndoBar } from '../profiles/UndoBar';
import { SafetySheet, useBlock } from '../safety/SafetySheet';
import { ProfileBody } from './ProfileBody';

interface OtherProfileProps {
  profile: ProfileDetail;
  /** The profile that it is being considered for, if any. */
  actingId: string | undefined;
}

export function OtherProfile({ profile, actingId }: OtherProfileProps): ReactElement {
  const navigation = useAppNavigation();
  const acting = useRead(api.managedProfile, actingId ? { params: { id: actingId } } : null).data;
  const activeId = useActiveProfile().profile?.id;
  const marks = useMarks(actingId ?? '');
  const block = useBlock();
  const isCramped = useIsCramped();
  const [safety, setSafety] = useState({ visible: false, reportOnly: false });

  const name = firstNameOf(profile.displayName);
  const marked = { profileId: profile.id, firstName: name };
  const subject = { target: { profileId: profile.id }, name };
  const canMark = profile.actions.includes('mark');
  const isShortlisted =
    marks.markOf(profile.id, profile.standing?.shortlisted ? 'shortlist' : null) === 'shortlist';
  // Interests and introductions are always sent for the active profile.
  const approach = profile.standing && actingId === activeId && (
    <ApproachActions detail={profile} name={name} />
  );

  return (
    <Screen
      title={name}
      subtitle={
        acting && !isOwnProfile(acting)
          ? t('common.actingFor.other', { name: acting.displayName })
          : undefined
      }
      actions={
        <>
          {actingId && canMark && !marks.lastHidden && (
            <IconButton
              icon={isShortlisted ? 'bookmark' : 'bookmark-outline'}
              label={t(isShortlisted ? 'profiles.marks.remove' : 'profiles.marks.shortlist')}
              onPress={() => setShortlisted(actingId, marked, !isShortlisted)}
            />
          )}
          {/* The name needs the room, and both are at the foot of the page too. */}
          {!isCramped && (
            <IconButton
              tone="neutral"
              icon="flag-outline"
              label={t('safety.title')}
              onPress={() => setSafety({ visible: true, reportOnly: false })}
            />
          )}
        </>
      }
      footer={marks.lastHidden ? <UndoBar {...marks.lastHidden} dismiss={navigation.goBack} /> : approach}
    >
      <ProfileBody profile={profile} />
      {canMark && !marks.lastHidden && (
        <HidingRows onHide={(kind) => marks.hide(marked, kind, isShortlisted)} />
      )}
      <SettingsGroup>
        <SettingsRow
          icon="flag-outline"
          title={t('safety.reportName', { name })}
          onPress={() => setSafety({ visible: true, reportOnly: true })}
        />
        <SettingsRow
          icon="ban"
          danger
          title={t('safety.blockName', { name })}
          onPress={async () => (await block(subject)) && navigation.goBack()}
        />
      </SettingsGroup>
      <SafetySheet
        {...subject}
        {...safety}
        onClose={() => setSafety({ ...safety, visible: false })}
        onBlocked={navigation.goBack}
      />
    </Screen>
  );
}
