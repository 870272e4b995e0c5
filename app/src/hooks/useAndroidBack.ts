import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { onDismissKey } from '../components/common/dismissKey';

/** Gives Android's back button a step to go to within one screen, where it would otherwise leave the app. */
export function useAndroidBack(goBack: (() => void) | undefined): void {
  const isListening = useIsFocused() && goBack !== undefined && Platform.OS === 'android';
  const onPress = useEffectEvent(() => goBack?.());
  useEffect(() => (isListening ? onDismissKey(() => onPress()) : undefined), [isListening]);
}
