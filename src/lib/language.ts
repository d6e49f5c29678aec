import './pluralRules';

import { i18n } from '@lingui/core';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { messages as en } from '@/locales/compiled/en';
import { messages as vi } from '@/locales/compiled/vi';

import { readStored, writeStored } from './storage';

const language = z.enum(['vi', 'en']);
export type Language = z.infer<typeof language>;

/** Each in its own tongue, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { vi: 'Tiếng Việt', en: 'English' };

i18n.load({ vi, en });
i18n.activate(getLocales()[0].languageCode === 'vi' ? 'vi' : 'en');

export async function restoreLanguage() {
  const chosen = await readStored('language', language);
  if (chosen) i18n.activate(chosen);
}

export async function chooseLanguage(chosen: Language) {
  i18n.activate(chosen);
  await writeStored('language', chosen);
}

export const currentLanguage = () => language.parse(i18n.locale);
