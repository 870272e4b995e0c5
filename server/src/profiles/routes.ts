import { api } from '@matchmaking/contract';
import { asMember, bind, bindCall, type Binding } from '../platform/http/binding';
import { invalid, notFound } from '../platform/refusal';
import { readProfile } from './detail';
import { createProfile, removeProfile, updatePrivacy, updateProfile } from './editing';
import { listMyProfiles, readManagedProfile } from './mine';
import { photoFileName } from './photo-files';
import { attachPhoto, orderPhotos, removePhoto, requireSightOfPhoto, withStoredPhoto } from './photos';

export const profileBindings: Binding[] = [
  bind(api.myProfiles, (work, { query }) => listMyProfiles(work, query)),
  bind(api.createProfile, (work, { body }) => createProfile(work, body)),
  bind(api.managedProfile, (work, { params }) => readManagedProfile(work, params.id)),
  bind(api.updateProfile, (work, { params, body }) => updateProfile(work, params.id, body)),
  bind(api.removeProfile, (work, { params }) => removeProfile(work, params.id)),
  bind(api.profile, (work, { params, query }) => readProfile(work, params.id, query.as)),
  bind(api.updatePrivacy, (work, { params, body }) => updatePrivacy(work, params.id, body)),
  bind(api.orderPhotos, (work, { params, body }) => orderPhotos(work, params.id, body.photoIds)),
  bind(api.removePhoto, (work, { params }) => removePhoto(work, params.id, params.photoId)),

  bindCall(api.addPhoto, async (call, { params }) => {
    const file = call.request.isMultipart() ? await call.request.file() : undefined;
    if (!file) throw invalid('photo', 'Choose a photo to upload.');
    const upload = await file.toBuffer();
    // `toBuffer` misses a cut that falls between two chunks.
    if (file.file.truncated) throw new call.request.server.multipartErrors.RequestFileTooLargeError();
    return withStoredPhoto(call.services.photos, upload, (photoId) =>
      asMember(call, (work) => attachPhoto(work, params.id, photoId)),
    );
  }),

  bindCall(api.photo, async (call, { params, query }) => {
    await asMember(call, (work) => requireSightOfPhoto(work, params.photoId));
    // A browser may keep the bytes, but must ask again before each use, so that a block takes effect.
    const name = photoFileName(params.photoId, query.size);
    const etag = `"${name}"`;
    const isFresh = call.request.headers['if-none-match'] === etag;
    const bytes = isFresh ? Buffer.alloc(0) : await call.services.photos.get(name);
    if (!bytes) throw notFound();
    void call.reply
      .code(isFresh ? 304 : 200)
      .type('image/jpeg')
      .headers({ etag, 'cache-control': 'private, no-cache' });
    return bytes;
  }),
];
