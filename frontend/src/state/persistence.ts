import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** A change to a stored shape raises `version` and adds a `migrate` function. */
export function getPersistOptions<State>(name: string): PersistOptions<State> {
  return { name: `salname.${name}`, version: 1, storage: createJSONStorage(() => AsyncStorage) };
}
