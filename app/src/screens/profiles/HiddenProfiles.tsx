import { useState, type ReactElement } from 'react';
import { EmptyState, Screen, SegmentedTabs } from '../../components/common';
import { MarkedList } from '../../components/feed/MarkedList';
import { ActingForStrip } from '../../components/profiles/ActingForStrip';
import type { HidingMark } from '../../hooks/useMarks';
import { t } from '../../i18n';

export function HiddenProfiles(): ReactElement {
  const [kind, setKind] = useState<HidingMark>('not_interested');
  return (
    <Screen
      title={t('profiles.hiddenProfiles.title')}
      scroll={false}
      pinned={
        <>
          <ActingForStrip />
          <SegmentedTabs<HidingMark>
            tabs={[
              { value: 'not_interested', label: t('profiles.marks.not_interested') },
              { value: 'family', label: t('profiles.hiddenProfiles.familyTab') },
            ]}
            value={kind}
            onChange={setKind}
          />
        </>
      }
    >
      <MarkedList
        kind={kind}
        caption={t('profiles.hiddenProfiles.caption')}
        empty={
          <EmptyState
            icon={kind === 'family' ? 'home-outline' : 'eye-off-outline'}
            title={t('profiles.hiddenProfiles.emptyTitle')}
            message={t(`profiles.hiddenProfiles.empty.${kind}`)}
          />
        }
      />
    </Screen>
  );
}
