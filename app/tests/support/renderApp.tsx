import { api } from '@matchmaking/contract';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { DialogHost } from '../../src/components/common/DialogHost';
import { ToastHost } from '../../src/components/common/ToastHost';
import { readCache } from '../../src/services/api/readCache';
import { beginSession, confirmAccount } from '../../src/store/session';
import { server } from './standInServer';

export const member = {
  userId: 'meera',
  name: 'Meera Iyer',
  phone: '+919876543210',
  birthDate: '1996-04-12',
  referralCode: 'MEERA123',
  inviteUrl: 'http://127.0.0.1:3000/?ref=MEERA123',
  brokerMode: false,
  showAsConnector: true,
  onlySavedContacts: false,
  onboarded: true,
  lastSyncedAt: null,
  notifications: { approaches: true, messages: true, requests: true, rewards: true },
};

export const ownProfile = {
  id: 'mine',
  displayName: 'Meera Iyer',
  relation: 'self',
  state: 'published',
  photoId: null,
  role: 'holder',
  actsAsBroker: false,
  consent: 'own',
  powers: ['browse', 'edit'],
};

export function signInAs(changes = {}) {
  const me = { ...member, ...changes };
  server.answer(api.me, me);
  beginSession(`token-of-${me.userId}`);
  confirmAccount(me.userId);
}

const Native = createNativeStackNavigator();

/** Renders one screen with its params, inside the providers that the app gives it. */
export function renderScreen(component, params?) {
  return render(
    <QueryClientProvider client={readCache}>
      <NavigationContainer>
        <Native.Navigator screenOptions={{ headerShown: false }}>
          <Native.Screen name="UnderTest" component={component} initialParams={params} />
        </Native.Navigator>
      </NavigationContainer>
      <DialogHost />
      <ToastHost />
    </QueryClientProvider>,
  );
}
