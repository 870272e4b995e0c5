import type { ReactElement } from 'react';
import { EmptyState, IconButton, Screen } from '../../components/common';
import { MarkedList } from '../../components/feed/MarkedList';
import { ActingForStrip } from '../../components/profiles/ActingForStrip';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

export function Shortlist(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('profiles.shortlist.title')}
      scroll={false}
      pinned={<ActingForStrip />}
      actions={
        <IconButton
          icon="eye-off-outline"
          label={t('profiles.hiddenProfiles.title')}
          onPress={() => navigation.navigate('HiddenProfiles')}
        />
      }
    >
      <MarkedList
        kind="shortlist"
        caption={t('profiles.shortlist.caption')}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('profiles.shortlist.emptyTitle')}
            message={t('profiles.shortlist.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
