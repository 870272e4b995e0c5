import { Directory, File, Paths } from 'expo-file-system';
import { onAccountWipe } from '../../store/deviceStore';

// The phone may empty the cache at any time, so an unsent photo waits among the documents.
const shelf = (): Directory => new Directory(Paths.document, 'unsent-photos');

/** Where the picker and the converter leave their copies. The picker's still tell where a photo was taken. */
const WORKING_FOLDERS = ['ImagePicker', 'ImageManipulator'];

function remove(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

onAccountWipe(() =>
  [shelf(), ...WORKING_FOLDERS.map((name) => new Directory(Paths.cache, name))].forEach(remove),
);

/** Keeps a photo until it is uploaded. It goes by its name, since an iOS update moves the app's folders. */
export async function keepPhotoFile(uri: string): Promise<string> {
  const photo = new File(uri);
  shelf().create({ idempotent: true });
  await photo.move(shelf());
  return photo.name;
}

export async function photoFileUri(file: string): Promise<string> {
  return new File(shelf(), file).uri;
}

export async function photoFileForm(file: string): Promise<FormData> {
  const form = new FormData();
  // React Native streams the file that such a description names.
  const photo = { uri: await photoFileUri(file), name: 'photo.jpg', type: 'image/jpeg' };
  form.append('photo', photo as unknown as Blob);
  return form;
}

export async function dropPhotoFile(file: string): Promise<void> {
  remove(new File(shelf(), file));
}
