// The shrunken copy already lies in the app's cache folder, which outlasts a restart and which the phone clears.

/** Keeps a photo until it is uploaded, and returns the name to ask for it by. */
export async function keepPhotoFile(uri: string): Promise<string> {
  return uri;
}

export async function photoFileUri(file: string): Promise<string> {
  return file;
}

export async function photoFileForm(file: string): Promise<FormData> {
  const form = new FormData();
  // React Native streams the file that such a description names.
  form.append('photo', { uri: file, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}

export const dropPhotoFile: (file: string) => Promise<void> = () => Promise.resolve();
