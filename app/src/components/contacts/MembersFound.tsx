import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { SyncResult } from '../../services/contacts/sync';
import { AppText, Card, Lead, Notice, PersonRow, SettingsGroup, SettingsRow } from '../common';
import { counted } from '../network/counted';
import { EmptyNetwork } from '../network/EmptyNetwork';

const MOST_NAMED = 4;
const MOST_SKIPPED_NAMED = 3;

interface MembersFoundProps {
  result: SyncResult;
  isLimited: boolean;
  onRetry: () => void;
}

function FirstFew({ found, memberCount }: SyncResult): ReactElement | null {
  const named = [...new Map(found.filter(({ name }) => name).map(({ userId, name }) => [userId, name]))];
  const shown = named.slice(0, MOST_NAMED);
  if (shown.length === 0) return null;
  return (
    <Card>
      {shown.map(([userId, name]) => (
        <PersonRow key={userId} name={name} avatarSize={40} />
      ))}
      {memberCount > shown.length && (
        <AppText variant="small" color="muted">
          {t('network.found.andMore', { count: memberCount - shown.length })}
        </AppText>
      )}
    </Card>
  );
}

function whySkipped(skipped: string[]): string {
  const canName = skipped.length <= MOST_SKIPPED_NAMED && skipped.every(Boolean);
  return canName
    ? t('network.found.skippedWhich', { names: skipped.join('; ') })
    : t('network.found.skippedWhy');
}

export function MembersFound({ result, isLimited, onRetry }: MembersFoundProps): ReactElement {
  const { memberCount, sentCount, skipped } = result;
  return (
    <>
      {memberCount > 0 ? (
        <Lead
          icon="checkmark"
          tone="success"
          title={t('network.found.heading', counted(memberCount))}
          message={t('network.found.lead')}
        />
      ) : (
        <EmptyNetwork
          title={t('network.found.none')}
          message={t('network.found.noneHelp')}
          onRetry={onRetry}
        />
      )}
      <FirstFew {...result} />
      <SettingsGroup>
        <SettingsRow icon="sync-outline" title={t('network.found.sent', counted(sentCount))} />
        {skipped.length > 0 && (
          <SettingsRow
            icon="remove-circle-outline"
            title={t('network.found.skipped', counted(skipped.length))}
            caption={whySkipped(skipped)}
          />
        )}
      </SettingsGroup>
      {isLimited && <Notice message={t('network.found.limited')} />}
    </>
  );
}
