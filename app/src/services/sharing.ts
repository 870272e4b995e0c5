import { api } from '@matchmaking/contract';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { useRead } from '../hooks/useRead';
import { t } from '../i18n';
import { toast } from '../store/overlays';

/** Copies the text, and says `confirmation` only if that worked. */
export async function copyText(text: string, confirmation: string): Promise<void> {
  if (await setStringAsync(text)) toast(confirmation);
  else toast(t('rewards.copyFailed'), 'error');
}

/** Shares the invite link and referral code through the phone's sheet, or copies them where there is none. */
export function useShareInvite(): () => Promise<void> {
  const me = useRead(api.me).data;
  return async () => {
    if (!me) return;
    const message = t('rewards.invite.message', { link: me.inviteUrl, code: me.referralCode });
    await Share.share({ message }).catch(async (error: Error) => {
      // A browser rejects with this name when the member closes its sheet.
      if (error.name !== 'AbortError') await copyText(message, t('rewards.invite.messageCopied'));
    });
  };
}
