import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { t } from '../../i18n';
import { discardEntry, retryNow } from '../../services/outbox';
import type { Queued } from '../../services/outbox/entries';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Layout';

/** Where a queued message or write stands, and what the member can do about it. */
export function SendStatus({ entry }: { entry: Queued }): ReactElement {
  if (entry.status === 'sending' || entry.status === 'sent') {
    return (
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={colors.muted} />
        <AppText variant="small" color="muted">
          {t('common.outbox.sending')}
        </AppText>
      </Row>
    );
  }
  return (
    <Row gap="xs" justify="space-between">
      {entry.status === 'waiting' ? (
        <Button
          variant="danger"
          compact
          icon="refresh"
          label={t('common.outbox.notSent')}
          onPress={retryNow}
          style={{ flexShrink: 1 }}
        />
      ) : (
        <AppText role="alert" variant="small" tone="error">
          {entry.refusal}
        </AppText>
      )}
      <IconButton
        plain
        tone="neutral"
        icon="trash-outline"
        label={t('common.outbox.discard')}
        onPress={() => discardEntry(entry.id)}
      />
    </Row>
  );
}
