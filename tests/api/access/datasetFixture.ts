import { test as base } from '@playwright/test';

import { createFullDataset, deleteNewsItem } from '../../support/fullDataset';

export const test = base.extend({
  dataset: [
    // eslint-disable-next-line no-empty-pattern -- Playwright parses this pattern for fixture dependencies
    async ({}, provide) => {
      const dataset = await createFullDataset();
      await provide(dataset);
      await deleteNewsItem(dataset.newsItem.id);
    },
    { scope: 'worker' },
  ],
});
