import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const userStores = new Set();

/**
 * Creates a zustand store of the signed-in user's data, which sign-out resets.
 *
 * @param initializer The state creator that zustand's `create` takes.
 * @param [persistOptions] Options of zustand's `persist`, such as `{ name: 'outbox' }`, to keep the
 *   state in AsyncStorage. Sign-out erases that too.
 */
export function createUserStore(initializer, persistOptions) {
  const storage = createJSONStorage(() => AsyncStorage);
  const store = create(
    persistOptions ? persist(initializer, { storage, ...persistOptions }) : initializer,
  );
  userStores.add(store);
  return store;
}

export async function resetUserStores() {
  userStores.forEach((store) => store.setState(store.getInitialState(), true));
  // Screens load lazily, so a store with persisted state may not be registered in this run.
  await AsyncStorage.clear();
}
