import { useImperativeHandle, useState } from 'react';

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

export const BottomSheetModalProvider = ({ children }) => children;

/** The library's own mock draws a sheet's content even while it is closed. */
export function BottomSheetModal({ ref, children }) {
  const [isOpen, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setOpen(true), dismiss: () => setOpen(false) }), []);
  return isOpen ? children : null;
}
