import type { ReactElement } from 'react';
import type { PagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { Button } from '../common';

/** Pages a list that is one part of a longer screen. */
export function ShowMore({ query }: { query: PagedRead<unknown> }): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="quiet"
      label={t('common.showMore')}
      loading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
