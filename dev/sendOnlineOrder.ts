import { program } from 'commander';

import { database } from './localSupabase';
import { orderOnline } from './onlineOrders';
import { runScript } from './script';

program
  .name('npm run online-order --')
  .argument('<pharmacy>', "its id, or a member's e-mail")
  .argument('<barcode>')
  .argument('<quantity>')
  .action(async (pharmacy: string, barcode: string, quantity: string) => {
    const [member] = await database()<{ pharmacy_id: string }[]>`
      select pharmacy_id from profiles join auth.users on users.id = auth_id
      where active and ${pharmacy} in (pharmacy_id::text, email)`;
    if (!member) throw new Error(`The local Supabase has no pharmacy for ${pharmacy}.`);
    const order = await orderOnline(member.pharmacy_id, [{ barcode, name: barcode, qty: Number(quantity) }]);
    console.log(`Sent ${order.external_ref}.`);
  });

runScript(() => program.parseAsync());
