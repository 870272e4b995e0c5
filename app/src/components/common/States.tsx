import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space, type Tone } from '../../constants/theme';
import { t } from '../../i18n';
import { ApiError } from '../../services/api/ApiError';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Layout';
import type { LabelledAction } from './Notice';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabelledAction;
  secondaryAction?: LabelledAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="xl" style={styles.centred}>
      <IconDisc name={icon} size={96} tone={tone} />
      <Stack gap="sm" style={styles.column}>
        <AppText role="heading" aria-level={2} variant="heading" center>
          {title}
        </AppText>
        {message ? (
          <AppText color="secondary" center>
            {message}
          </AppText>
        ) : null}
      </Stack>
      <Stack gap="sm" style={styles.column}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="quiet" />}
      </Stack>
    </Stack>
  );
}

export function LoadingState(): ReactElement {
  return (
    <Stack style={styles.centred}>
      <ActivityIndicator size="large" color={colors.peach} aria-label={t('common.loading')} />
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { kind, message } = ApiError.from(error);
  return (
    <EmptyState
      icon={kind === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(`common.errorTitle.${kind}`)}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export interface ReadStatus<Data> {
  data: Data | undefined;
  error: ApiError | null;
  refetch: () => Promise<unknown>;
}

/** Saved data outlasts a lost connection, but not the server's word that it may no longer be seen. */
export function QueryState<Data>({
  query,
  children,
}: {
  query: ReadStatus<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data !== undefined && query.error?.kind !== 'refused') return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  column: { width: '100%', maxWidth: 320 },
});
