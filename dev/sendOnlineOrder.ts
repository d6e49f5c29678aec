import { program } from 'commander';

import { database } from './localSupabase';
import { orderOnline } from './onlineOrders';
import { runScript } from './script';

async function findPharmacyId(idOrEmail: string) {
  const [member] = await database()<{ pharmacy_id: string }[]>`
    select pharmacy_id from profiles join auth.users on users.id = auth_id
    where active and pharmacy_id is not null and ${idOrEmail} in (pharmacy_id::text, email)`;
  if (!member)
    throw new Error(`The local Supabase has no pharmacy with the id or member email "${idOrEmail}".`);
  return member.pharmacy_id;
}

async function findProductName(pharmacyId: string, barcode: string) {
  const [product] = await database()<{ name: string }[]>`
    select products.name from products left join product_packs on product_id = products.id
    where products.pharmacy_id = ${pharmacyId} and ${barcode} in (products.barcode, product_packs.barcode)`;
  return product?.name;
}

program
  .name('npm run online-order --')
  .argument('<pharmacy>', "its id, or a member's e-mail")
  .argument('<barcode>')
  .argument('<quantity>')
  .action(async (pharmacy: string, barcode: string, quantity: string) => {
    const pharmacyId = await findPharmacyId(pharmacy);
    const name = (await findProductName(pharmacyId, barcode)) ?? barcode;
    const order = await orderOnline(pharmacyId, [{ barcode, name, qty: Number(quantity) }]);
    console.log(`Sent ${order.external_ref}.`);
  });

runScript(() => program.parseAsync());
