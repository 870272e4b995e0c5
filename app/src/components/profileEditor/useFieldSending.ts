import { api, LIMITS, type ProfileChanges, type RouteReply } from '@matchmaking/contract';
import { useWrite, type Answer } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { hashNumber } from '../../services/contacts/hashing';
import { toast } from '../../store/overlays';
import { changeFields, markFieldsSaved } from '../../store/profileDrafts';
import type { CheckedFields } from './editorValues';
import type { ProfileFormState } from './useProfileForm';

/** Undefined leaves the profile's state as it is. */
export type WantedState = ProfileChanges['state'];

type Outcome = Promise<Answer<RouteReply<typeof api.updateProfile>> | { status: 'ignored' }>;

/** Sends all but the photos. The audience goes first, so that a profile is never public to more than was chosen. */
export function useFieldSending(
  form: ProfileFormState,
): (fields: CheckedFields, state: WantedState) => Outcome {
  const { saved, values, draft, draftKey, me } = form;
  const { visibleDegree } = values;
  const navigation = useAppNavigation();
  const create = useWrite(api.createProfile, { inlineError: true });
  const update = useWrite(api.updateProfile, { inlineError: true });
  const privacy = useWrite(api.updatePrivacy, { inlineError: true });
  const changesAudience =
    !saved?.everPublished && visibleDegree !== (saved?.visibleDegree ?? LIMITS.maxDegree);

  const sendChanges = async (id: string, body: ProfileChanges): Outcome => {
    if (changesAudience) {
      const result = await privacy.run({ params: { id }, body: { visibleDegree } });
      if (result.status !== 'sent') return result;
    }
    return update.run({ params: { id }, body });
  };

  const sendNew = async (fields: CheckedFields, state: WantedState): Outcome => {
    const number = values.relation === 'self' ? null : values.subjectHash;
    const subject = number && {
      subjectHash: await hashNumber(number.phone),
      subjectAgreed: values.subjectAgreed,
      role: me.brokerMode ? values.role : undefined,
    };
    const created = await create.run({
      body: { ...fields, ...subject, state: changesAudience ? 'draft' : state },
    });
    if (created.status !== 'sent' || !changesAudience) return created;

    const { id } = created.reply;
    const result = await sendChanges(id, { state });
    if (result.status === 'failed') {
      // The draft exists now, so another try must edit it.
      markFieldsSaved(draftKey, id);
      changeFields(id, { visibleDegree });
      navigation.setParams({ profileId: id });
      toast(t('profiles.profileEditor.stillDraft', { cause: result.error.message }), 'error');
    }
    return result;
  };

  return (fields, state) => {
    if (!saved) return sendNew(fields, state);
    const changed = Object.entries(fields).filter(([name]) => name in (draft?.fields ?? {}));
    return sendChanges(saved.id, { ...Object.fromEntries(changed), state });
  };
}
