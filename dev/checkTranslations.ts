import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

import { runScript } from './script';

// Fails on a message in the source that has no Vietnamese, or that two catalogs translate differently.
runScript(async () => {
  const problems: string[] = [];
  const translations = new Map<string, string>();

  for (const catalog of await getCatalogs(getConfig())) {
    const inSource = await catalog.collect();
    if (!inSource) throw new Error(`Couldn't read the messages of ${catalog.path}`);
    const { en, vi } = await catalog.readAll();

    for (const [id, { message }] of Object.entries(inSource)) {
      const translation = vi?.[id]?.translation;
      const elsewhere = translations.get(id) ?? translation;
      if (!translation || !en?.[id]) problems.push(`${catalog.path}: "${message}" is not translated`);
      else if (elsewhere !== translation)
        problems.push(`${catalog.path}: "${message}" is "${translation}" here and "${elsewhere}" elsewhere`);
      else translations.set(id, translation);
    }
  }
  if (problems.length)
    throw new Error(`${problems.join('\n')}\nRun \`npm run translations\` and fill in src/locales/vi.`);
  console.log(`${translations.size} messages, all translated.`);
});
