import { program } from 'commander';

import { publishNews, withdrawNews } from '../news';
import { operator } from '../operator';

const news = program.command('news').description('list, publish and withdraw articles');

news
  .command('list', { isDefault: true })
  .description('the latest 1,000')
  .action(async () => {
    const { data } = await operator()
      .client.from('news_items')
      .select('slug, title, published_at')
      .order('published_at', { ascending: false })
      .throwOnError();
    console.table(data);
  });

news
  .command('publish <file>')
  .description('publish a Markdown file, or correct the article made from it')
  .action(async (file: string) => {
    console.log(`Published "${await publishNews(operator(), file)}".`);
  });

news
  .command('withdraw <file>')
  .description("remove an article, by its file's name")
  .action(async (file: string) => {
    await withdrawNews(operator(), file);
    console.log('Withdrawn.');
  });
