import { api, LIMITS, type ApproachKind, type ProfileDetail } from '@matchmaking/contract';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { NoteInput } from '../../hooks/useNotedWrite';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { AppText, Card, Checkbox, Chip, Notice, PersonRow, TextField } from '../common';

const DAILY_LIMITS = { interest: LIMITS.interestsPerDay, introduction: LIMITS.introductionsPerDay };

export function RecipientCard({ detail }: { detail: ProfileDetail }): ReactElement {
  const { displayName: name, age, city, occupation, degree, photoIds } = detail;
  return (
    <Card>
      <PersonRow
        name={name}
        title={t('profiles.nameAndAge', { name, age })}
        photoId={photoIds[0]}
        chip={degree && <Chip label={t(`common.degree.${degree}`)} />}
        caption={[city, occupation].filter(Boolean).join(' · ')}
      />
    </Card>
  );
}

export function NoteField({
  label = t('approaches.note.label'),
  ...input
}: NoteInput & { label?: string; hint: string; placeholder?: string }): ReactElement {
  return <TextField {...input} label={label} multiline limit={LIMITS.noteLength} />;
}

export function VouchTick(props: { checked: boolean; onChange: (checked: boolean) => void }): ReactElement {
  return <Checkbox {...props} label={t('approaches.vouch.label')} hint={t('approaches.vouch.hint')} />;
}

/** How many more a profile may send today, and when the count starts again. */
export function Allowance({
  profileId,
  kind,
}: {
  profileId: string;
  kind: ApproachKind;
}): ReactElement | null {
  const counts = useRead(api.inboxCounts, { params: { id: profileId } }).data;
  if (!counts) return null;
  const left = counts[`${kind}sLeft`];
  const time = dayjs(counts.resetsAt).format('h:mm\u00a0a');
  const text = t(`approaches.allowance.${kind}`, { left, limit: DAILY_LIMITS[kind], time });
  if (left === 0) return <Notice tone="warning" title={t('approaches.allowance.spent')} message={text} />;
  return (
    <AppText variant="small" color="muted">
      {text}
    </AppText>
  );
}
