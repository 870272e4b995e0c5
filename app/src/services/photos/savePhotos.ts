import { api } from '@matchmaking/contract';
import { changePhotos, photoChangesOf } from '../../store/profileDrafts';
import { ApiError } from '../api/ApiError';
import { call } from '../api/client';
import { refreshTopics } from '../api/readCache';
import { arrangedIds, type UnsentPhoto } from './photoChanges';
import { dropPhotoFile, photoFileForm } from './photoFiles';

async function upload(id: string, photo: UnsentPhoto): Promise<void> {
  const form = await photoFileForm(photo.file);
  const { photoIds } = await call(api.addPhoto, { params: { id } }, { form, idempotencyKey: photo.id });
  changePhotos(id, ({ added, order }) => ({
    added: added.filter((unsent) => unsent.id !== photo.id),
    order: order.map((placed) => (placed === photo.id ? (photoIds.at(-1) ?? placed) : placed)),
  }));
  await dropPhotoFile(photo.file);
}

async function applyChanges(id: string, onProgress: (done: number) => void): Promise<void> {
  const savedIds = async (): Promise<string[]> =>
    (await call(api.managedProfile, { params: { id } })).photoIds;
  const { added, removed } = photoChangesOf(id);
  // Removals go first, to make room.
  for (const photoId of await savedIds()) {
    if (removed.includes(photoId)) await call(api.removePhoto, { params: { id, photoId } });
  }
  for (const [done, photo] of added.entries()) {
    onProgress(done);
    await upload(id, photo);
  }
  const photoIds = arrangedIds(await savedIds(), photoChangesOf(id));
  await call(api.orderPhotos, { params: { id }, body: { photoIds } });
}

/** Sends a profile's photo changes, and tells whether all went. What did not stays in its draft, with the reason. */
export async function savePhotos(id: string, onProgress: (done: number) => void): Promise<boolean> {
  const fault = await applyChanges(id, onProgress).then(
    () => undefined,
    (error: unknown) => ApiError.from(error).message,
  );
  changePhotos(id, () => ({ fault }));
  await refreshTopics(api.addPhoto.changes);
  return fault === undefined;
}
