import { api, type BlockRow } from '@matchmaking/contract';
import { t } from '../i18n';
import { useSavedNames } from '../store/savedNames';
import { useQueuedWrites } from './useOutboxEntries';
import { usePagedRead, type PagedRead } from './useRead';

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
