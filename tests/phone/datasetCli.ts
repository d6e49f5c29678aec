// Usage: `create` prints the dataset as JSON; `delete NEWS_ITEM_ID` deletes it. Both read TEST_DOMAIN.
import { ensureSupabase } from '../../dev/localSupabase';
import { removeAccounts } from '../../dev/removeAccounts';
import { runScript } from '../../dev/script';
import { createFullDataset, deleteNewsItem } from '../support/fullDataset';

const omitSupabaseClient = (key, value) => (key === 'client' ? undefined : value);

runScript(async () => {
  const [command, newsItemId] = process.argv.slice(2);
  await ensureSupabase();
  if (command === 'create') {
    console.log(JSON.stringify(await createFullDataset(), omitSupabaseClient));
  } else {
    await removeAccounts(process.env.TEST_DOMAIN);
    await deleteNewsItem(newsItemId);
  }
});
