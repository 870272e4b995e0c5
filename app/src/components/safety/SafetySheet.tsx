import { api } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useQueuedWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { confirm, toast } from '../../store/overlays';
import { SettingsGroup, SettingsRow, Sheet } from '../common';
import { ReportForm, type ReportDraft, type SafetySubject } from './ReportForm';

interface SafetySheetProps extends SafetySubject {
  visible: boolean;
  onClose: () => void;
  /** Opens straight on the report form. */
  reportOnly?: boolean;
  /** Called as soon as the block applies on this device. */
  onBlocked?: () => void;
}

/** Asks before blocking, and resolves to whether the member went ahead. The block applies here at once. */
export function useBlock(): (subject: SafetySubject) => Promise<boolean> {
  const block = useQueuedWrite(api.block);
  return async ({ target, name, conversationId }) => {
    const question = {
      title: t('safety.blockQuestion', { name }),
      message: t('safety.blockEffect'),
      confirmLabel: t('safety.block'),
    };
    if (!(await confirm({ ...question, danger: true, icon: 'ban' }))) return false;
    const hides = [...Object.values(target), ...(conversationId ? [conversationId] : [])];
    void block.run({ body: target }, { label: t('safety.blockName', { name }), hides }).then(({ status }) => {
      if (status === 'sent' || status === 'queued') toast(t(`safety.blocked.${status}`, { name }));
    });
    return true;
  };
}

export function SafetySheet({
  visible,
  onClose,
  reportOnly,
  onBlocked,
  ...subject
}: SafetySheetProps): ReactElement {
  const { name } = subject;
  const block = useBlock();
  const [isReporting, setReporting] = useState(false);
  // Held here, so that a sheet closed by accident keeps what was typed, for that person only.
  const [drafts, setDrafts] = useState<Record<string, ReportDraft | undefined>>({});
  const draftKey = JSON.stringify(subject.target);
  const setDraft = (draft: ReportDraft | undefined): void =>
    setDrafts((before) => ({ ...before, [draftKey]: draft }));
  const showsForm = reportOnly || isReporting;

  const close = (): void => {
    setReporting(false);
    onClose();
  };
  const askToBlock = async (): Promise<void> => {
    if (!(await block(subject))) return;
    close();
    onBlocked?.();
  };

  return (
    <Sheet
      visible={visible}
      onClose={close}
      title={showsForm ? t('safety.reportName', { name }) : t('safety.title')}
    >
      {showsForm ? (
        <ReportForm
          {...subject}
          draft={drafts[draftKey] ?? { text: '' }}
          onDraftChange={setDraft}
          onReported={() => {
            setDraft(undefined);
            close();
          }}
        />
      ) : (
        <SettingsGroup>
          <SettingsRow
            icon="flag-outline"
            title={t('safety.reportName', { name })}
            caption={t('safety.reportCaption', { name })}
            onPress={() => setReporting(true)}
          />
          <SettingsRow
            icon="ban"
            danger
            title={t('safety.blockName', { name })}
            caption={t('safety.blockCaption')}
            onPress={askToBlock}
          />
        </SettingsGroup>
      )}
    </Sheet>
  );
}
