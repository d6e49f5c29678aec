import { grantTier, hireStaff, openPharmacy, openSupplier } from '../accounts';
import { demoLogin } from './logins';
import { fillCatalog } from '../samples/catalog';
import { firstIndexes } from '../samples/medicines';
import { fillShelves } from '../samples/shelves';

const MEDICINES = firstIndexes(328);

async function openWholesaler(
  login: Parameters<typeof demoLogin>[0],
  place: number,
  name: string,
  user_name: string,
) {
  const representative = await openSupplier(demoLogin(login), {
    user_name,
    name,
    tax_code: `180000000${place}`,
    address: `${18 + place * 21} Đường Kho Vận, Cái Răng, Cần Thơ`,
    phone: `0292 000 010${place}`,
  });
  // The first lists everything; each of the others leaves out a different share.
  const listed = MEDICINES.filter((index) => place === 0 || (index + 1) % (6 - place) !== 0);
  await fillCatalog(representative.supplier.id, listed, place);
  return representative;
}

/** The demo's made-up pharmacy and its four suppliers. */
export async function openBusinesses() {
  const [owner, ...suppliers] = await Promise.all([
    openPharmacy(demoLogin('owner'), {
      user_name: 'Trần Thu Hà',
      name: 'Nhà thuốc Bến Lá',
      license_no: '0128/ĐKKDD-CT',
      province: 'Cần Thơ',
      district: 'Ninh Kiều',
      address: '12 Bến Lá',
      phone: '0292 000 0128',
    }),
    openWholesaler('supplier', 0, 'Dược Sông Mây', 'Lê Quốc Bảo'),
    openWholesaler('supplier 2', 1, 'Dược phẩm Tre Vàng', 'Phạm Mỹ Linh'),
    openWholesaler('supplier 3', 2, 'Dược liệu Đồi Cọ', 'Võ Thành Nam'),
    openWholesaler('supplier 4', 3, 'Đông dược Gió Nam', 'Đặng Kim Chi'),
  ]);
  const { id, invite_code } = owner.pharmacy;
  const staff = await hireStaff(demoLogin('staff'), { user_name: 'Nguyễn Minh Anh', invite_code });
  await grantTier(suppliers[0].supplier.id, id, 'Vàng', 5);
  await grantTier(suppliers[1].supplier.id, id, 'Bạc', 2.5);
  await fillShelves(
    id,
    suppliers.map(({ supplier }) => supplier.id),
    { products: 82, sales: 4_000, days: 90 },
  );
  return { owner, staff, suppliers };
}

export type Demo = Awaited<ReturnType<typeof openBusinesses>>;
