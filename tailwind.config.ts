import type { Config } from 'tailwindcss';

import { color, radius } from './src/theme/tokens';

export default {
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships without types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: color,
    borderRadius: Object.fromEntries(Object.entries(radius).map(([name, size]) => [name, `${size}px`])),
  },
} satisfies Config;
