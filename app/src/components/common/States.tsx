import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import { t } from '../../i18n';
import { ApiError } from '../../services/api/ApiError';
import { Button } from './Button';
import { Stack } from './Layout';
import type { LabelledAction } from './Notice';
import { Statement, type StatementProps } from './Statement';

interface EmptyStateProps extends StatementProps {
  action?: LabelledAction;
  secondaryAction?: LabelledAction;
}

export function EmptyState({ action, secondaryAction, ...statement }: EmptyStateProps): ReactElement {
  return (
    <Stack style={styles.centred}>
      <Stack gap="xl" style={styles.column}>
        <Statement {...statement} discSize={96} />
        <Stack gap="sm">
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="quiet" />}
        </Stack>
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
