import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { confirm } from '../../store/overlays';
import { discardDraft, hasUnsavedChanges } from '../../store/profileDrafts';
import { Notice } from '../common';
import type { FormPartProps } from './FormField';

/** Explains a form that opens with changes that are not saved. */
export function DraftNotice({ form, onRetry }: FormPartProps & { onRetry: () => void }): ReactElement | null {
  const { draft, draftKey } = form;
  const [wasRestored, setRestored] = useState(() => hasUnsavedChanges(draftKey));
  const discard = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('profiles.profileEditor.discardQuestion'),
      message: t('profiles.profileEditor.discardEffect'),
      confirmLabel: t('profiles.profileEditor.discardConfirm'),
      danger: true,
    });
    if (!isSure) return;
    discardDraft(draftKey);
    setRestored(false);
  };

  if (draft?.photos?.fault) {
    return (
      <Notice
        tone="error"
        title={t('profiles.photos.failedTitle')}
        message={draft.photos.fault}
        action={{ label: t('profiles.photos.retry'), onPress: onRetry }}
      />
    );
  }
  if (!wasRestored) return null;
  return (
    <Notice
      icon="time-outline"
      title={t('profiles.profileEditor.restoredTitle')}
      message={t('profiles.profileEditor.restoredMessage')}
      action={{ label: t('profiles.profileEditor.discard'), onPress: discard }}
    />
  );
}
