import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { SyncProgress } from '../../services/contacts/sync';
import { AppText, IconDisc, ProgressBar, Stack } from '../common';
import { counted } from '../network/counted';

/** Where each stage starts on the one bar, and how much of it the stage takes, in percent. */
const SHARES = { reading: [0, 45], hashing: [45, 45], sending: [0, 90] } as const;

export function SyncUnderWay({ stage, done, total }: SyncProgress): ReactElement {
  const [start, share] = SHARES[stage];
  const figures = { done: counted(done).shown, total: counted(total).shown };
  return (
    <Stack grow gap="xxl" justify="center">
      <Stack align="center" gap="xl">
        <IconDisc name="people-outline" size={96} tone="teal" />
        <AppText role="heading" variant="heading" center>
          {t('network.contactsSync.working')}
        </AppText>
      </Stack>
      <ProgressBar
        label={t(`network.contactsSync.progress.${stage}`, figures)}
        done={Math.round(start + (share * done) / Math.max(total, 1))}
        total={100}
      />
    </Stack>
  );
}
