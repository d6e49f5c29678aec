import { readdirSync } from 'node:fs';

import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

export default defineConfig({
  sourceLocale: 'en',
  locales: ['en', 'vi'],
  format: formatter({ origins: false }),
  catalogs: [
    {
      path: 'src/locales/{locale}/shared',
      include: ['app', 'src'],
      exclude: ['src/features/**', 'src/locales/**', '**/*.d.ts'],
    },
    ...readdirSync('src/features').map((feature) => ({
      path: `src/locales/{locale}/${feature}`,
      include: [`src/features/${feature}`],
    })),
  ],
  catalogsMergePath: 'src/locales/compiled/{locale}',
});
