import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** The version of everything the phone stores. A change of shape needs a migration from the one before. */
const FORMAT = 'v1';

export const storageKey = (name: string) => `senkho/${FORMAT}/${name}`;

export const writeStored = (name: string, value: unknown) =>
  AsyncStorage.setItem(storageKey(name), JSON.stringify(value));

export const removeStored = (name: string) => AsyncStorage.removeItem(storageKey(name));

export async function readStored<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(storageKey(name));
  return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
}

async function keysIn(folder: string) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(storageKey(`${folder}/`)));
}

/** Everything stored as `folder/name`, by name. */
export async function readFolder(folder: string): Promise<Record<string, unknown>> {
  const keys = await keysIn(folder);
  const entries = keys.length ? await AsyncStorage.multiGet(keys) : [];
  const nameStart = storageKey(`${folder}/`).length;
  return Object.fromEntries(entries.map(([key, text]) => [key.slice(nameStart), JSON.parse(text ?? 'null')]));
}

export async function removeFolder(folder: string) {
  const keys = await keysIn(folder);
  if (keys.length) await AsyncStorage.multiRemove(keys);
}
