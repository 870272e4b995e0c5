import { api, type ProfileChanges, type ProfileState } from '@matchmaking/contract';
import { useState } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { ApiError } from '../../services/api/ApiError';
import { hashNumber } from '../../services/contacts/hashing';
import { savePhotos } from '../../services/photos/savePhotos';
import { actFor } from '../../store/activeProfile';
import { toast } from '../../store/overlays';
import { discardDraft, markFieldsSaved } from '../../store/profileDrafts';
import { isFieldName } from './editorValues';
import type { ProfileFormState } from './useProfileForm';

/** Undefined leaves the profile's state as it is. */
export type WantedState = ProfileChanges['state'];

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
  const { saved, values, draft, draftKey, me } = form;
  const navigation = useAppNavigation();
  const create = useWrite(api.createProfile, { inlineError: true });
  const update = useWrite(api.updateProfile, { inlineError: true });
  const [saving, setSaving] = useState<ProfileSaving['saving']>();
  const [uploads, setUploads] = useState<ProfileSaving['uploads']>();
  const [failure, setFailure] = useState<string>();
  const isOwn = values.relation === 'self';

  const sendFields = async (fields: NonNullable<ReturnType<typeof form.check>>, state: WantedState) => {
    if (saved) {
      const changed = Object.entries(fields).filter(([name]) => name in (draft?.fields ?? {}));
      return update.run({ params: { id: saved.id }, body: { ...Object.fromEntries(changed), state } });
    }
    const number = isOwn ? null : values.subjectHash;
    const subject = number && {
      subjectHash: await hashNumber(number.phone),
      subjectAgreed: values.subjectAgreed,
      role: me.brokerMode ? values.role : undefined,
    };
    return create.run({ body: { ...fields, ...subject, state } });
  };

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
    setFailure(undefined);
    setSaving({ state });
    const result = await sendFields(fields, state).catch(
      (thrown: unknown) => ({ status: 'failed', error: ApiError.from(thrown) }) as const,
    );
    setSaving(undefined);
    if (result.status === 'failed') {
      const { reply, message } = result.error;
      if (isFieldName(reply?.field)) form.show({ [reply.field]: message });
      else setFailure(message);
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
