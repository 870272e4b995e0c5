import { api, dateInIndia, spellOutDate } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import type { NamedBlock } from '../../hooks/useBlockedPeople';
import { t } from '../../i18n';
import { queueOrExplain } from '../../services/outbox';
import { confirm } from '../../store/overlays';
import { Button, Card, PersonRow, Row } from '../common';

export function BlockedPerson({
  person,
  onReport,
}: {
  person: NamedBlock;
  onReport?: () => void;
}): ReactElement {
  const { id, name, createdAt } = person;
  const label = t('privacy.blockedList.unblockName', { name });
  const unblock = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('privacy.blockedList.unblockQuestion', { name }),
      message: t('privacy.blockedList.unblockEffect'),
      confirmLabel: t('privacy.blockedList.unblock'),
    });
    if (isSure) void queueOrExplain(api.unblock, { params: { id } }, { label });
  };
  return (
    <Card>
      <PersonRow
        name={name}
        avatarSize={44}
        caption={t('privacy.blockedList.since', { date: spellOutDate(dateInIndia(new Date(createdAt))) })}
      />
      <Row gap="sm">
        {onReport && (
          <Button
            variant="danger"
            compact
            label={t('privacy.blockedList.report')}
            spokenLabel={t('safety.reportName', { name })}
            onPress={onReport}
            style={{ flex: 1 }}
          />
        )}
        <Button
          variant="secondary"
          compact
          label={t('privacy.blockedList.unblock')}
          spokenLabel={label}
          onPress={unblock}
          style={{ flex: 1 }}
        />
      </Row>
    </Card>
  );
}
