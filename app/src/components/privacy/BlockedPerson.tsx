import { api, dateInIndia, spellOutDate, type BlockRow } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import { usePagedRead, type PagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { queueSetting } from '../../services/queueSetting';
import { confirm } from '../../store/overlays';
import { useSavedNames } from '../../store/savedNames';
import { Button, Card, PersonRow, Row } from '../common';

export interface NamedBlock extends BlockRow {
  name: string;
  /** False for "Hide me from…", where nobody knows whether the number is a member's. */
  isMember: boolean;
}

/** The blocked list under the names that this device knows, less those whose unblocking is queued. */
export function useBlockedPeople(): { query: PagedRead<BlockRow>; people: NamedBlock[] } {
  const query = usePagedRead(api.blocks);
  const savedNames = useSavedNames();
  const lifted = useQueuedWrites([api.unblock]).flatMap(({ status, input }) =>
    status === 'refused' ? [] : input.params.id,
  );
  const people = query.items
    .filter(({ id }) => !lifted.includes(id))
    .map((row) => {
      const isMember = Boolean(row.profileId ?? row.userId);
      const unnamed = t(isMember ? 'privacy.blockedList.unnamedMember' : 'privacy.blockedList.unnamedNumber');
      return { ...row, isMember, name: savedNames[row.userId ?? row.id] ?? row.name ?? unnamed };
    });
  return { query, people };
}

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
    if (isSure) queueSetting(api.unblock, { params: { id } }, { label });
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
