import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { z } from 'zod';
import { App } from './App';
import { startCrashReports } from './src/services/crashReports';
import { followOtherTabs } from './src/services/otherTabs';

// The page's security policy forbids eval, which zod would otherwise try.
z.config({ jitless: true });
startCrashReports();
followOtherTabs();
void preventAutoHideAsync();
registerRootComponent(App);
