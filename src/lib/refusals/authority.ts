import { authorityRefusals } from '@contracts/authority';

import { wording } from './wording';

export const authorityWording = wording(authorityRefusals, {});
