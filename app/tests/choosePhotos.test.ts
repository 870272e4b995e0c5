import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { choosePhotos } from '../src/services/photos/choosePhotos';
import { dropPhotoFile } from '../src/services/photos/photoFiles';
import { signOut } from '../src/services/signOut';
import { files as onPhone } from './support/standInFiles';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const resize = jest.fn();

function pick(...assets) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize,
    release: jest.fn(),
    renderAsync: async () => {
      if (uri.includes('broken')) throw new Error('Could not load the image');
      return { release: jest.fn(), saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }) };
    },
  }));
}

const photo = (name, changes = {}) => ({
  uri: `file:///${name}`,
  fileName: name,
  width: 800,
  height: 600,
  ...changes,
});

test("a phone's tall HEIC photo is shrunk by its height and becomes a JPEG, and a small one is not enlarged", async () => {
  pick(photo('a.heic', { width: 3024, height: 4032 }), photo('b.png'));
  expect(await choosePhotos(6)).toEqual({ files: ['a.heic.jpeg', 'b.png.jpeg'], faults: [] });
  expect(resize.mock.calls).toEqual([[{ height: 1280 }]]);
});

test('each unusable choice is named, and the others are kept up to the limit', async () => {
  pick(
    photo('broken.jpg'),
    photo('huge.jpg', { fileSize: 16 * 1024 * 1024 }),
    photo('a.jpg'),
    photo('b.jpg'),
  );
  const { files, faults } = await choosePhotos(1);
  expect(files).toEqual(['a.jpg.jpeg']);
  expect(faults.join(' ')).toMatch(/broken.jpg is not a picture.*huge.jpg is over 15 MB.*can have 6 photos/);
});

test('a photo waits outside the cache until it is sent, and signing out leaves no copy', async () => {
  pick(photo('a.jpg'), photo('b.jpg'));
  const { files } = await choosePhotos(6);
  await dropPhotoFile(files[0]);
  expect([...onPhone]).toEqual(['file:///documents/unsent-photos/b.jpg.jpeg']);
  onPhone.add('file:///cache/ImagePicker/b.jpg');
  signOut();
  expect([...onPhone]).toEqual([]);
});

test('closing the picker is no fault', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await choosePhotos(6)).toEqual({ files: [], faults: [] });
});
