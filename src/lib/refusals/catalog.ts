import { catalogRefusals } from '@contracts/catalog';

import { wording } from './wording';

export const catalogWording = wording(catalogRefusals, {});
