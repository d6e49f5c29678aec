import { t } from '@lingui/core/macro';

import { importRefusals } from '@contracts/imports';

import { wording } from './wording';

export const importWording = wording(importRefusals, {
  catalog_changed: () => t`The catalog has changed since the preview. Go back to see what is left to import.`,
});
