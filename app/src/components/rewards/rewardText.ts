import { dateInIndia, spellOutDate, type GiftCard } from '@matchmaking/contract';
import { t } from '../../i18n';

export function grouped(amount: number): string {
  return amount.toLocaleString('en-IN').replace('-', '−');
}

export function signed(amount: number): string {
  return amount > 0 ? `+${grouped(amount)}` : grouped(amount);
}

export function pointsText(count: number): string {
  return t('rewards.points', { count, points: grouped(count) });
}

export function giftCardName({ brand, valueInr }: GiftCard): string {
  return t('rewards.cards.name', { brand, value: grouped(valueInr) });
}

export function dateOf(instant: string): string {
  return spellOutDate(dateInIndia(new Date(instant)));
}
