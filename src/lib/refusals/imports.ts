import { importRefusals } from '@contracts/imports';

import { wording } from './wording';

export const importWording = wording(importRefusals, {});
