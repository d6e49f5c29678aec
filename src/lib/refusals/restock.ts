import { t } from '@lingui/core/macro';

import { restockRefusals } from '@contracts/restock';

import { wording } from './wording';

export const restockWording = wording(restockRefusals, {
  item_linked: ({ name }) => t`This item is already linked to ${name}. Undo that link first.`,
});
