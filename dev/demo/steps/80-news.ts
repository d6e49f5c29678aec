import { readdirSync } from 'node:fs';

import { publishNews } from '../../../ops/news';
import { asOperator } from '../../localSupabase';

const FOLDER = `${__dirname}/../news`;

export default async function addNews() {
  for (const file of readdirSync(FOLDER)) await publishNews(asOperator(), `${FOLDER}/${file}`);
}
