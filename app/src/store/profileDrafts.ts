import type { Relation } from '@matchmaking/contract';
import { randomUUID } from 'expo-crypto';
import type { EditorValues } from '../components/profileEditor/editorValues';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '../services/photos/photoChanges';
import { dropPhotoFile } from '../services/photos/photoFiles';
import { accountStore } from './deviceStore';

/** Only what the member changed, so that an old draft never undoes someone else's edit to another field. */
export interface ProfileDraft {
  fields: Partial<EditorValues>;
  photos?: PhotoChanges;
}

const NEW = 'new:';

/** By profile id, or by a key of its own for a profile that is yet to be created. */
const useDrafts = accountStore<Record<string, ProfileDraft | undefined>>('profile-drafts', {});

export function useProfileDraft(key: string): ProfileDraft | undefined {
  return useDrafts((drafts) => drafts[key]);
}

/** Whom a new profile is for is noted with the first tap, and is no change by itself. */
export function hasUnsavedChanges(key: string): boolean {
  const draft = useDrafts.getState()[key];
  return Boolean(draft?.photos) || Object.keys(draft?.fields ?? {}).some((name) => name !== 'relation');
}

export function countUnsavedProfiles(): number {
  return Object.keys(useDrafts.getState()).filter(hasUnsavedChanges).length;
}

/** The latest unfinished new profile that suits, or else a fresh key. */
export function keyForNewProfile(suits: (relation: Relation | null | undefined) => boolean): string {
  const unfinished = Object.entries(useDrafts.getState()).filter(
    ([key, draft]) => key.startsWith(NEW) && draft && suits(draft.fields.relation),
  );
  return unfinished.at(-1)?.[0] ?? NEW + randomUUID();
}

export function changeFields(key: string, fields: Partial<EditorValues>): void {
  useDrafts.setState(({ [key]: draft }) => ({
    [key]: { ...draft, fields: { ...draft?.fields, ...fields } },
  }));
}

/** Starts a new profile with these fields. It is the one that the editor opens next for their relation. */
export function startDraft(fields: Partial<EditorValues>): void {
  changeFields(NEW + randomUUID(), fields);
}

export function photoChangesOf(key: string): PhotoChanges {
  return useDrafts.getState()[key]?.photos ?? NO_PHOTO_CHANGES;
}

export function changePhotos(key: string, change: (photos: PhotoChanges) => Partial<PhotoChanges>): void {
  const photos = photoChangesOf(key);
  useDrafts.setState(({ [key]: draft }) => ({
    [key]: { fields: draft?.fields ?? {}, photos: { ...photos, ...change(photos) } },
  }));
}

/** Once the fields are saved, only photos remain, and they belong to the saved profile. */
export function markFieldsSaved(key: string, profileId: string): void {
  useDrafts.setState(({ [key]: draft }) => ({
    [key]: undefined,
    [profileId]: draft?.photos && { fields: {}, photos: draft.photos },
  }));
}

export function discardDraft(key: string): void {
  for (const { file } of photoChangesOf(key).added) void dropPhotoFile(file);
  useDrafts.setState({ [key]: undefined });
}
