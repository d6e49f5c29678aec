import { readFileSync } from 'node:fs';
import { parse } from 'node:path';

import { lexer } from 'marked';

import type { Connection } from './connect';

const slugOf = (file: string) => parse(file).name;

/** The file's first heading is the title. Publishing a file of the same name again corrects the article. */
export async function publishNews({ client }: Connection, file: string): Promise<string> {
  const [first, ...rest] = lexer(readFileSync(file, 'utf8').trim());
  const body = rest
    .map(({ raw }) => raw)
    .join('')
    .trim();
  if (first?.type !== 'heading' || !body)
    throw new Error(`${file} needs a "# Title" line and then its text.`);
  await client
    .from('news_items')
    .upsert({ slug: slugOf(file), title: first.text, body }, { onConflict: 'slug' })
    .throwOnError();
  return first.text;
}

export async function withdrawNews({ client }: Connection, file: string) {
  const { data } = await client
    .from('news_items')
    .delete()
    .eq('slug', slugOf(file))
    .select('id')
    .throwOnError();
  if (!data.length) throw new Error(`Nothing is published as ${slugOf(file)}.`);
}
