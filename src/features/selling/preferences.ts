import { z } from 'zod';

import { createSavedStore } from '@/store/drafts';

export const PAPER_WIDTHS_MM = [58, 80] as const;

const preferences = z.object({
  cameraOpen: z.boolean(),
  paperMm: z.literal(PAPER_WIDTHS_MM),
  /** As last fetched, for a start without a network. */
  bestSellerIds: z.array(z.string()),
});

export const usePreferences = createSavedStore('counter', preferences, (): z.infer<typeof preferences> => ({
  cameraOpen: true,
  paperMm: 80,
  bestSellerIds: [],
}));
