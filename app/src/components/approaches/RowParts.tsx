import { DAY_MS, LIMITS } from '@matchmaking/contract';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText, Chip, Row } from '../common';
import type { RowStatus } from './rowStatus';

const URGENT_DAYS = 3;

export function shortDate(instant: string): string {
  return dayjs(instant).format('D MMM YYYY');
}

function daysUntil(instant: string): number {
  // The device's clock may be off, so the count is kept within what is possible.
  return Math.min(Math.max(Math.ceil(dayjs(instant).diff() / DAY_MS), 1), LIMITS.approachDays);
}

interface StatusLineProps {
  status: RowStatus;
  createdAt: string;
  expiresAt: string | null;
}

/** Where it stands, with the time left while it is pending and its date afterwards. */
export function StatusLine({ status, createdAt, expiresAt }: StatusLineProps): ReactElement {
  const days = expiresAt ? daysUntil(expiresAt) : undefined;
  return (
    <Row wrap gap="sm" justify="space-between">
      <Chip {...status} />
      <AppText variant="caption" color="muted" tone={days && days <= URGENT_DAYS ? 'warning' : undefined}>
        {days ? t('approaches.daysLeft', { count: days }) : shortDate(createdAt)}
      </AppText>
    </Row>
  );
}

export function QuotedNote({ note }: { note: string | null }): ReactElement | null {
  if (!note) return null;
  return (
    <AppText selectable variant="small" color="secondary" style={styles.note}>
      {note}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.teal },
});
