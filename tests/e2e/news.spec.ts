import { writeFileSync } from 'node:fs';

import { asOperator } from '../../dev/localSupabase';
import { publishNews, withdrawNews } from '../../ops/news';
import { button, expect, test, text } from '../support/browser';
import { givenOwner, uniqueWord } from '../support/given';

test('a published article is rendered, keeps HTML as text, links only to the web, and can be withdrawn', async ({
  open,
}) => {
  const title = `Thu hồi ${uniqueWord()}`;
  const file = test.info().outputPath(`${uniqueWord()}.md`);
  writeFileSync(
    file,
    `# ${title}\n\n## Cần làm\n\n- **Ngừng bán** &amp; trả lại <b>lô A</b>\n\n[Công văn](https://example.com/a) [Bẫy](javascript:alert(1))`,
  );
  await publishNews(asOperator(), file);
  const page = await open(await givenOwner(), '/news');
  try {
    await button(page, title).click();
    await expect(page.getByRole('heading', { name: 'Cần làm' })).toBeVisible();
    await expect(text(page, 'Ngừng bán & trả lại <b>lô A</b>')).toBeVisible();
    await expect(page.getByRole('link')).toHaveText(['Công văn']);

    await page.evaluate(() => void (window.open = (url) => void (window.opened = String(url))));
    await page.getByRole('link').click();
    await expect.poll(() => page.evaluate(() => window.opened)).toBe('https://example.com/a');
  } finally {
    await withdrawNews(asOperator(), file);
  }
  await page.reload();
  await expect(text(page, "This record doesn't exist")).toBeVisible();
  await expect(button(page, 'Try again')).toHaveCount(0);
});
