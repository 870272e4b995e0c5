import { useState, type ReactElement } from 'react';
import type { HidingMark, Marked } from '../../hooks/useMarks';
import { t } from '../../i18n';
import { SettingsGroup, SettingsRow, Sheet } from '../common';
import { SafetySheet } from '../safety/SafetySheet';

/** The two ways to stop a profile being suggested. */
export function HidingRows({ onHide }: { onHide: (kind: HidingMark) => void }): ReactElement {
  return (
    <SettingsGroup>
      <SettingsRow
        icon="eye-off-outline"
        title={t('profiles.marks.not_interested')}
        caption={t('profiles.marks.notInterestedCaption')}
        onPress={() => onHide('not_interested')}
      />
      <SettingsRow
        icon="home-outline"
        title={t('profiles.marks.family')}
        caption={t('profiles.marks.familyCaption')}
        onPress={() => onHide('family')}
      />
    </SettingsGroup>
  );
}

interface ProfileMenuProps {
  target: Marked;
  visible: boolean;
  onClose: () => void;
  /** Left out for those who may not mark. */
  onHide?: (kind: HidingMark) => void;
}

export function ProfileMenu({ target, visible, onClose, onHide }: ProfileMenuProps): ReactElement {
  const [wantsSafety, setWantsSafety] = useState(false);
  const showsSafety = wantsSafety || !onHide;
  const close = (): void => {
    setWantsSafety(false);
    onClose();
  };
  return (
    <>
      <Sheet visible={visible && !showsSafety} onClose={close} title={target.firstName}>
        <HidingRows
          onHide={(kind) => {
            onHide?.(kind);
            close();
          }}
        />
        <SettingsGroup>
          <SettingsRow
            icon="flag-outline"
            danger
            title={t('safety.title')}
            caption={t('profiles.marks.safetyCaption')}
            onPress={() => setWantsSafety(true)}
          />
        </SettingsGroup>
      </Sheet>
      <SafetySheet
        visible={visible && showsSafety}
        onClose={close}
        target={{ profileId: target.profileId }}
        name={target.firstName}
      />
    </>
  );
}
