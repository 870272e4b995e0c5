import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useShareInvite } from '../../services/sharing';
import { EmptyState } from '../common';

interface EmptyNetworkProps {
  title?: string;
  message?: string;
  /** Opens contacts sync unless given. */
  onRetry?: () => void;
}

/** Why there is nobody to show, and the two ways to change that. */
export function EmptyNetwork({
  title = t('network.empty.title'),
  message = t('network.empty.message'),
  onRetry,
}: EmptyNetworkProps): ReactElement {
  const navigation = useAppNavigation();
  const shareInvite = useShareInvite();
  return (
    <EmptyState
      icon="git-network-outline"
      title={title}
      message={message}
      action={{ label: t('network.empty.invite'), onPress: shareInvite }}
      secondaryAction={{
        label: t('network.empty.retry'),
        onPress: onRetry ?? (() => navigation.navigate('ContactsSync')),
      }}
    />
  );
}
