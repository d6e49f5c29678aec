import { randomUUID } from 'node:crypto';

import { assignTier, saveTier } from '@contracts/catalog';

import { openPharmacy } from '../../accounts';
import type { Demo } from '../businesses';
import { DEMO_DOMAIN, DEMO_PASSWORD } from '../logins';

/** More tiers for the first supplier, and other pharmacies in them. */
export default async function addCustomers({ suppliers: [seller] }: Demo) {
  const addTier = (name: string, percent: number) =>
    seller.send(saveTier, { id: randomUUID(), name, percent });
  const [diamond, silver] = await Promise.all([addTier('Kim cương', 8), addTier('Bạc', 2.5)]);
  const customers = [
    { number: '0231', name: 'Nhà thuốc Cồn Sơn', district: 'Bình Thủy', tier: diamond },
    { number: '0342', name: 'Quầy thuốc Mây Trắng', district: 'Ô Môn', tier: silver },
    { number: '0453', name: 'Phòng khám Hàng Dừa', district: 'Thốt Nốt', tier: silver },
  ];
  await Promise.all(
    customers.map(async ({ number, tier, ...details }) => {
      const { pharmacy } = await openPharmacy(
        { email: `owner${number}@${DEMO_DOMAIN}`, password: DEMO_PASSWORD },
        { ...details, user_name: 'Lâm Ngọc Diệp', license_no: `${number}/ĐKKDD-CT`, province: 'Cần Thơ' },
      );
      await seller.send(assignTier, { pharmacy_id: pharmacy.id, tier_id: tier.id });
    }),
  );
}
