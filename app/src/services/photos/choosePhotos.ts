import { LIMITS } from '@matchmaking/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { t } from '../../i18n';
import { keepPhotoFile } from './photoFiles';

const LONGEST_SIDE = 1280;
const JPEG_QUALITY = 0.85;
const MEGABYTE = 1024 * 1024;

/** The server cannot read HEIC, and a patchy connection cannot carry a camera's full size. */
async function shrunkToJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    editing.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editing.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  editing.release();
  image.release();
  return saved.uri;
}

interface ChosenPhotos {
  files: string[];
  /** A sentence for each choice that could not be used. */
  faults: string[];
}

/** Opens the phone's own picker, which needs no permission, for at most `room` photos. */
export async function choosePhotos(room: number): Promise<ChosenPhotos> {
  const chosen: ChosenPhotos = { files: [], faults: [] };
  const unnamed = t('profiles.photos.unnamed');
  const picked = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: room,
  }).catch(() => undefined);
  if (!picked) chosen.faults.push(t('profiles.photos.notImage', { file: unnamed }));

  for (const asset of picked?.assets ?? []) {
    const file = asset.fileName ?? unnamed;
    if (chosen.files.length === room) {
      chosen.faults.push(t('profiles.photos.tooMany', { most: LIMITS.photos }));
      break;
    }
    if ((asset.fileSize ?? 0) > LIMITS.photoBytes) {
      chosen.faults.push(t('profiles.photos.tooLarge', { file, megabytes: LIMITS.photoBytes / MEGABYTE }));
      continue;
    }
    try {
      chosen.files.push(await keepPhotoFile(await shrunkToJpeg(asset)));
    } catch {
      chosen.faults.push(t('profiles.photos.notImage', { file }));
    }
  }
  return chosen;
}
