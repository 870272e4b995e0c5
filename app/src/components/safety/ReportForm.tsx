import { api, LIMITS, reportReason, type ReportReason } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useQueuedWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { toast } from '../../store/overlays';
import { Button, Notice, RadioCards, TextField } from '../common';

export interface SafetySubject {
  target: { profileId: string } | { userId: string };
  name: string;
  /** Attaches this chat's latest messages to a report, and closes it on the device at once on a block. */
  conversationId?: string;
  /** Attaches this interest's or introduction's note to a report. */
  approachId?: string;
}

export interface ReportDraft {
  reason?: ReportReason;
  text: string;
}

interface ReportFormProps extends SafetySubject {
  draft: ReportDraft;
  onDraftChange: (draft: ReportDraft) => void;
  onReported: () => void;
}

export function ReportForm({
  target,
  name,
  conversationId,
  approachId,
  draft,
  onDraftChange,
  onReported,
}: ReportFormProps): ReactElement {
  const report = useQueuedWrite(api.report, { inlineError: true });
  const [hasTried, setTried] = useState(false);
  const checked = api.report.body.safeParse({ ...target, ...draft, conversationId, approachId });
  const faultIn = (field: keyof ReportDraft): string | undefined =>
    hasTried ? checked.error?.issues.find(({ path }) => path[0] === field)?.message : undefined;

  const send = async (): Promise<void> => {
    setTried(true);
    if (!checked.success) return;
    const { status } = await report.run({ body: checked.data }, { label: t('safety.reportName', { name }) });
    if (status !== 'sent' && status !== 'queued') return;
    toast(t(`safety.reported.${status}`));
    onReported();
  };

  return (
    <>
      <RadioCards
        label={t('safety.reasonLabel')}
        options={reportReason.options.map((value) => ({ value, label: t(`safety.reason.${value}`) }))}
        value={draft.reason}
        onChange={(reason) => onDraftChange({ ...draft, reason })}
        error={faultIn('reason')}
      />
      <TextField
        label={t('safety.detailsLabel')}
        hint={conversationId ? t('safety.messagesAttached') : approachId && t('safety.noteAttached')}
        multiline
        limit={LIMITS.reportLength}
        value={draft.text}
        onChangeText={(text) => onDraftChange({ ...draft, text })}
        error={faultIn('text')}
      />
      <Notice tone="error" message={report.error?.message} />
      <Button label={t('safety.sendReport')} loading={report.isPending} onPress={send} />
    </>
  );
}
