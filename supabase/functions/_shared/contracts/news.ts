import { z } from 'zod';

import { pagedRpc, rpc } from './contract.ts';
import { id, instant } from './fields.ts';

const newsItem = z.object({ id, title: z.string(), published_at: instant });

export const headline = newsItem.extend({ minutes: z.number() });
export type Headline = z.infer<typeof headline>;

export const listNews = pagedRpc('list_news', {}, headline);

export const newsArticle = rpc('news_article', z.object({ id }), newsItem.extend({ body: z.string() }));
