import type { Standing } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Chip } from '../common';

const LOOKS = {
  sent: { tone: 'teal', icon: 'paper-plane' },
  received: { tone: 'success', icon: 'mail-unread' },
  introduced: { tone: 'success', icon: 'ribbon' },
  connected: { tone: 'success', icon: 'chatbubbles' },
  asked: { tone: 'teal', icon: 'hourglass' },
  resting: { tone: 'neutral', icon: 'time' },
} as const;

export function StandingChip({ status }: Pick<Standing, 'status'>): ReactElement | null {
  return status === 'none' ? null : <Chip {...LOOKS[status]} label={t(`profiles.standing.${status}`)} />;
}
