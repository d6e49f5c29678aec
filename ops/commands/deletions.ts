import { program } from 'commander';

import { completeDeletion, openDeletionRequests } from '@contracts/settings';

import { operator } from '../operator';

const deletions = program.command('deletions').description('list and complete data deletion requests');

deletions
  .command('list', { isDefault: true })
  .description('the open requests, oldest first')
  .action(async () => {
    console.table((await operator().send(openDeletionRequests, {})).requests);
  });

deletions
  .command('complete <id>')
  .description('delete the person and anonymise their records, for good')
  .action(async (id: string) => {
    await operator().send(completeDeletion, { id });
    console.log('Deleted.');
  });
