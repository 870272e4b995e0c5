import type { Counterpart } from '@matchmaking/contract';
import type { ReactElement, ReactNode } from 'react';
import { t } from '../../i18n';
import { Chip, PersonRow } from '../common';

const AVATAR_SIZE = 60;

export function counterpartName(other: Counterpart): string {
  if (!other) return t('profiles.counterpart.gone');
  return other.veiled ? t('profiles.counterpart.veiled') : other.firstName;
}

interface CounterpartRowProps {
  other: Counterpart;
  highlight?: string;
  /** Takes the place of the city and occupation. */
  caption?: string;
  onPress?: () => void;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** As much of another profile as the viewer may see: all of it, its age and city, or nothing. */
export function CounterpartRow({ other, caption, ...row }: CounterpartRowProps): ReactElement {
  const name = counterpartName(other);
  const card = other?.veiled === false ? other : undefined;
  return (
    <PersonRow
      {...row}
      name={card?.firstName ?? ''}
      title={other ? t('profiles.nameAndAge', { name, age: other.age }) : name}
      photoId={card?.photoId}
      avatarSize={AVATAR_SIZE}
      chip={card?.degree ? <Chip label={t(`common.degree.${card.degree}`)} /> : null}
      caption={caption ?? [other?.city, card?.occupation].filter(Boolean).join(' · ')}
    />
  );
}
