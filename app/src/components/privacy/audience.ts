import type { api, Degree, RouteReply } from '@matchmaking/contract';
import { t } from '../../i18n';
import { counted } from '../network/counted';

export type AudienceSetting = 'visibleDegree' | 'contactableDegree';
type Reach = RouteReply<typeof api.networkSummary>['reach'];

export const AUDIENCE_DEGREES = [3, 2, 1, 0];

interface Audience {
  value: number;
  label: string;
  /** Who they are, and how many. */
  caption: string;
  /** The label, and how many. */
  summary: string;
}

/** One choice of who may see or contact a profile, in words. `visible` caps the count, since contact needs sight. */
export function audienceOf(
  setting: AudienceSetting,
  value: number,
  reach: Reach | undefined,
  visible = value,
): Audience {
  if (value === 0) {
    const label = t(`privacy.audience.${setting}.nobody`);
    return { value, label, caption: t(`privacy.audience.${setting}.nobodyCaption`), summary: label };
  }
  const label = t(`privacy.audience.degree.${value as Degree}`);
  const who = t(`privacy.audience.who.${value as Degree}`);
  if (!reach) return { value, label, caption: who, summary: label };

  const rings = [reach.first, reach.second, reach.third].slice(0, Math.min(value, visible));
  const members = t('privacy.audience.members', counted(rings.reduce((sum, ring) => sum + ring, 0)));
  const admitted = value > visible ? t('privacy.audience.limited', { members }) : members;
  return { value, label, caption: `${who} · ${admitted}`, summary: `${label} · ${admitted}` };
}
