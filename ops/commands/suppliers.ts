import { program } from 'commander';

import { approveSupplier } from '@contracts/account';

import { operator } from '../operator';

const setApproval = (approved: boolean) => async (supplier_id: string) => {
  const { name } = await operator().send(approveSupplier, { supplier_id, approved });
  console.log(`${name} is ${approved ? 'approved' : 'suspended'}.`);
};

const suppliers = program.command('suppliers').description('list, approve and suspend suppliers');

suppliers
  .command('list', { isDefault: true })
  .description('the first 1,000, those without approval first')
  .action(async () => {
    const { data } = await operator()
      .client.from('suppliers')
      .select('id, name, tax_code, phone, approved')
      .order('approved')
      .order('created_at', { ascending: false })
      .throwOnError();
    console.table(data);
  });

suppliers.command('approve <id>').description('let it publish and take orders').action(setApproval(true));
suppliers.command('suspend <id>').description('hide it and stop its access').action(setApproval(false));
