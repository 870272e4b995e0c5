import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function onKeyboardChange(listener: () => void): () => void {
  const shown = Keyboard.addListener('keyboardDidShow', listener);
  const hidden = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

export function useIsKeyboardOpen(): boolean {
  return useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
}
