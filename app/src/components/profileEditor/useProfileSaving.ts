import { api, type ProfileState } from '@matchmaking/contract';
import { useEffect, useState } from 'react';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { ApiError } from '../../services/api/ApiError';
import { retryNow } from '../../services/outbox';
import { isUnsent } from '../../services/outbox/entries';
import { savePhotos } from '../../services/photos/savePhotos';
import { actFor } from '../../store/activeProfile';
import { toast } from '../../store/overlays';
import { discardDraft, hasUnsavedChanges, markFieldsSaved } from '../../store/profileDrafts';
import { isFieldName } from './editorValues';
import { useFieldSending, type WantedState } from './useFieldSending';
import type { ProfileFormState } from './useProfileForm';

const PRIVACY_ROUTES = [api.block, api.updatePrivacy, api.updateMe];

export interface ProfileSaving {
  save: (state: WantedState) => Promise<void>;
  /** Set while the fields are on their way. */
  saving: { state: WantedState } | undefined;
  /** Set while the photos follow. */
  uploads: { done: number; total: number } | undefined;
  /** A failure that belongs to no field. */
  failure: string | undefined;
}

function confirmation(isOwn: boolean, wanted: WantedState, state: ProfileState): string {
  if (!wanted) return t('profiles.profileEditor.saved.changes');
  if (state === 'draft' || state === 'paused') return t(`profiles.profileEditor.saved.${state}`);
  // Someone else's profile may yet be waiting for their approval.
  return t(isOwn ? 'profiles.profileEditor.saved.published' : 'profiles.profileEditor.saved.other');
}

export function useProfileSaving(form: ProfileFormState): ProfileSaving {
  const { saved, values, draft, draftKey } = form;
  const navigation = useAppNavigation();
  const sendFields = useFieldSending(form);
  const awaitsPrivacy = useQueuedWrites(PRIVACY_ROUTES).some(isUnsent);
  const [saving, setSaving] = useState<ProfileSaving['saving']>();
  const [uploads, setUploads] = useState<ProfileSaving['uploads']>();
  const [failure, setFailure] = useState<string>();
  const isOwn = values.relation === 'self';

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!saving && !uploads && hasUnsavedChanges(draftKey))
          toast(t('profiles.profileEditor.kept'), 'warning');
      }),
    [navigation, draftKey, saving, uploads],
  );

  const sendPhotos = async (id: string): Promise<boolean> => {
    if (!draft?.photos) return true;
    const total = Math.max(draft.photos.added.length, 1);
    setUploads({ done: 0, total });
    if (await savePhotos(id, (done) => setUploads({ done, total }))) return true;
    setUploads(undefined);
    navigation.setParams({ profileId: id });
    return false;
  };

  const save = async (state: WantedState): Promise<void> => {
    const fields = form.check((state ?? saved?.state) === 'published');
    if (!fields || saving) return;
    // Publishing would overtake the outbox, and show the profile to those it is being hidden from.
    if (state === 'published' && awaitsPrivacy) {
      retryNow();
      return setFailure(t('profiles.profileEditor.awaitsPrivacy'));
    }
    setFailure(undefined);
    setSaving({ state });
    const result = await sendFields(fields, state).catch(
      (thrown: unknown) => ({ status: 'failed', error: ApiError.from(thrown) }) as const,
    );
    setSaving(undefined);
    if (result.status === 'failed') {
      const { kind, reply, message } = result.error;
      if (isFieldName(reply?.field)) form.show({ [reply.field]: message });
      else setFailure(kind === 'unreachable' ? t('profiles.profileEditor.unreachable') : message);
    }
    if (result.status !== 'sent') return;

    const { id } = result.reply;
    markFieldsSaved(draftKey, id);
    actFor(id);
    if (!(await sendPhotos(id))) return;
    discardDraft(id);
    toast(confirmation(isOwn, state, result.reply.state));
    if (navigation.isFocused()) navigation.goBack();
  };

  return { save, saving, uploads, failure };
}
