import { randomUUID } from 'expo-crypto';
import { onAccountWipe } from '../../store/deviceStore';

// A blob address dies with the page, and local storage is too small to share with photos.
const SHELF = 'unsent-photos';

onAccountWipe(() => void caches.delete(SHELF));

async function blobOf(file: string): Promise<Blob> {
  const kept = await caches.match(file, { cacheName: SHELF });
  return kept?.blob() ?? new Blob();
}

export async function keepPhotoFile(uri: string): Promise<string> {
  const file = `/${SHELF}/${randomUUID()}`;
  const photo = await (await fetch(uri)).blob();
  await (await caches.open(SHELF)).put(file, new Response(photo));
  return file;
}

export async function photoFileUri(file: string): Promise<string> {
  return URL.createObjectURL(await blobOf(file));
}

export async function photoFileForm(file: string): Promise<FormData> {
  const form = new FormData();
  form.append('photo', await blobOf(file), 'photo.jpg');
  return form;
}

export async function dropPhotoFile(file: string): Promise<void> {
  await (await caches.open(SHELF)).delete(file);
}
