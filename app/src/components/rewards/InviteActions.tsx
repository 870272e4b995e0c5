import { LIMITS, type Me } from '@matchmaking/contract';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';
import { t } from '../../i18n';
import { sharePictureOf } from '../../services/pictureSharing';
import { copyText, useShareInvite } from '../../services/sharing';
import { toast } from '../../store/overlays';
import { AppText, Button, Row, Stack } from '../common';
import { InviteCard } from './InviteCard';

/** The member's link and code, and each way to pass them on. */
export function InviteActions({ me: { referralCode, inviteUrl } }: { me: Me }): ReactElement {
  const card = useRef<View>(null);
  const shareLink = useShareInvite();
  const sharePicture = (): void => {
    if (card.current)
      sharePictureOf?.(card.current).catch(() => toast(t('rewards.invite.pictureFailed'), 'error'));
  };
  const small = { variant: 'secondary', compact: true, style: styles.grown } as const;
  return (
    <Stack>
      <InviteCard ref={card} code={referralCode} link={inviteUrl} />
      <Button icon="share-social-outline" label={t('rewards.invite.share')} onPress={shareLink} />
      <Row wrap gap="sm">
        <Button
          {...small}
          icon="link-outline"
          label={t('rewards.invite.copyLink')}
          onPress={() => copyText(inviteUrl, t('rewards.invite.linkCopied'))}
        />
        <Button
          {...small}
          icon="copy-outline"
          label={t('rewards.invite.copyCode')}
          onPress={() => copyText(referralCode, t('rewards.invite.codeCopied'))}
        />
        {sharePictureOf && (
          <Button
            {...small}
            icon="image-outline"
            label={t('rewards.invite.sharePicture')}
            onPress={sharePicture}
          />
        )}
      </Row>
      <AppText variant="small" color="muted">
        {t('rewards.invite.reward', { points: LIMITS.referralPoints, limit: LIMITS.referralsPerMonth })}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ grown: { flexGrow: 1 } });
