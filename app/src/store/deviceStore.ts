import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type DeviceStore<State> = UseBoundStore<StoreApi<State>> &
  Pick<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>, 'persist'>;

const restorations: Promise<void>[] = [];
const wipes = new Set<() => void>();

/** A store that survives a restart. It holds plain data; its actions are functions beside it. */
export function deviceStore<State extends object>(name: string, initial: State): DeviceStore<State> {
  let markRestored: () => void;
  restorations.push(new Promise((resolve) => (markRestored = resolve)));
  return create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => markRestored(),
    }),
  );
}

/** A device store that is emptied on sign-out, and when another account signs in. */
export function accountStore<State extends object>(name: string, initial: State): DeviceStore<State> {
  const store = deviceStore(name, initial);
  onAccountWipe(() => store.setState(initial, true));
  return store;
}

export function onAccountWipe(wipe: () => void): void {
  wipes.add(wipe);
}

export function wipeAccountData(): void {
  wipes.forEach((wipe) => wipe());
}

export async function storesRestored(): Promise<void> {
  await Promise.all(restorations);
}
