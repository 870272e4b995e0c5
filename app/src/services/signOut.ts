import { api } from '@matchmaking/contract';
import { t } from '../i18n';
import { useNotes } from '../store/approachNotes';
import { useChatDrafts } from '../store/chatDrafts';
import { confirm } from '../store/overlays';
import { countUnsavedProfiles } from '../store/profileDrafts';
import { forgetAccount } from '../store/session';
import { call } from './api/client';
import { isUnsent, useOutbox } from './outbox/entries';

/** Signs out at once, offline too: the device forgets the token whether or not the server hears. */
export function signOut(): void {
  call(api.signOut).catch(() => undefined);
  forgetAccount();
}

/** Signs out, asking first when that would discard something that was never sent. */
export async function askToSignOut(): Promise<void> {
  const typed = { ...useChatDrafts.getState().drafts, ...useNotes.getState().notes };
  const drafts = Object.values(typed).filter((draft) => draft.trim());
  const count = drafts.length + countUnsavedProfiles() + useOutbox.getState().entries.filter(isUnsent).length;
  const isSure =
    count === 0 ||
    (await confirm({
      danger: true,
      icon: 'log-out-outline',
      title: t('settings.signOut.question'),
      message: t('settings.signOut.unsent', { count }),
      confirmLabel: t('settings.signOut.confirm'),
      cancelLabel: t('settings.signOut.cancel'),
    }));
  if (isSure) signOut();
}
