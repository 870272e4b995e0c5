import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Shares a picture of a view through the phone's sheet. Absent where files cannot be shared. */
export const sharePictureOf: ((view: View) => Promise<void>) | undefined = async (view) => {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS returns a bare path, and Android a file URL.
  await shareAsync(path.replace(/^\//, 'file:///'), { mimeType: 'image/png', UTI: 'public.png' });
};
