import { api, firstNameOf } from '@matchmaking/contract';
import { useState } from 'react';
import { useRead } from './useRead';

/** One side of an introduction that is being written. */
export interface Party {
  profileId: string;
  firstName: string;
  /** Known for clients, of whom a broker may have many with one first name. */
  fullName?: string;
  age: number;
  city: string;
  photoId: string | null;
  /** The broker holds this profile and the client's too. */
  sameHolder?: boolean;
}

interface PartyChoice {
  party: Party | null;
  isLoading: boolean;
  choose: (party: Party | null) => void;
}

export function partyOf(
  { id, displayName, age, city }: { id: string; displayName: string; age: number; city: string },
  photoId: string | null,
): Party {
  return { profileId: id, firstName: firstNameOf(displayName), fullName: displayName, age, city, photoId };
}

/** A side that starts as the profile with `givenId`, if that can be read, until the broker chooses another. */
export function useParty(givenId: string | undefined): PartyChoice {
  const [chosen, choose] = useState<Party | null>();
  const usesGiven = chosen === undefined && givenId !== undefined;
  const { data, error } = useRead(api.profile, usesGiven ? { params: { id: givenId } } : null);
  if (!usesGiven) return { party: chosen ?? null, isLoading: false, choose };
  return { party: data ? partyOf(data, data.photoIds[0] ?? null) : null, isLoading: !data && !error, choose };
}
