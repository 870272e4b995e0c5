import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { startCrashReports } from './src/services/crashReports';

startCrashReports();
void preventAutoHideAsync();
registerRootComponent(App);
