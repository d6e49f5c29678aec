import { t } from '@lingui/core/macro';
import type { z } from 'zod';
import { create } from 'zustand';

import { readFolder, removeFolder, removeStored, writeStored } from '@/lib/storage';

import { showToast } from './toast';

// Unfinished work (carts, forms) belongs to a profile and outlives restarts and sign-out.
// It is read once when the profile opens, so that screens have it on their first render.

let folder: string | null = null;
let drafts: Record<string, unknown> = {};
const reloaders = new Set<() => void>();

export async function openDrafts(userId: string | undefined) {
  const next = userId ? `drafts/${userId}` : null;
  drafts = next ? await readFolder(next) : {};
  // Nothing is saved while the stores take up their new content.
  folder = null;
  reloaders.forEach((reload) => reload());
  folder = next;
}

const reportUnsaved = () => showToast(t`Couldn't save to this phone. Free up some space.`);

export const readDraft = <Value>(name: string, schema: z.ZodType<Value>) =>
  schema.safeParse(drafts[name]).data;

export function saveDraft(name: string, value: unknown) {
  if (!folder) return;
  drafts[name] = value;
  writeStored(`${folder}/${name}`, value).catch(reportUnsaved);
}

export function dropDraft(name: string) {
  delete drafts[name];
  if (folder) removeStored(`${folder}/${name}`).catch(reportUnsaved);
}

export async function eraseDrafts() {
  if (folder) await removeFolder(folder);
}

/** A zustand store of plain data that is saved as a draft on every change. */
export function createSavedStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  empty: () => State,
) {
  const load = () => readDraft(name, schema) ?? empty();
  const store = create<State>(load);
  store.subscribe((state) => saveDraft(name, state));
  reloaders.add(() => store.setState(load(), true));
  return store;
}
