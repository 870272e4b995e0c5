import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/common/CrashBoundary';
import { DialogHost } from './src/components/common/DialogHost';
import { LoadingState } from './src/components/common/States';
import { ToastHost } from './src/components/common/ToastHost';
import { colors, sizes } from './src/constants/theme';
import { useIsReady } from './src/hooks/useAppServices';
import { Root } from './src/navigation/Root';
import { readCache } from './src/services/api/readCache';
import { savedReads } from './src/services/api/savedReads';

function Shell(): ReactElement {
  const isReady = useIsReady();
  return (
    <View role="main" style={styles.column}>
      <CrashBoundary>{isReady ? <Root /> : <LoadingState />}</CrashBoundary>
      <DialogHost />
      <ToastHost />
    </View>
  );
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <PersistQueryClientProvider client={readCache} persistOptions={savedReads}>
          <Shell />
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.sheet },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
