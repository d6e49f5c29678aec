import { t } from '@lingui/core/macro';

import { catalogRefusals } from '@contracts/catalog';

import { wording } from './wording';

export const catalogWording = wording(catalogRefusals, {
  code_taken: ({ name }) => t`${name} already has this code.`,
  pack_fixed: ({ name }) =>
    t`Pharmacies already buy ${name} in its present pack. Add another size as a new item.`,
});
