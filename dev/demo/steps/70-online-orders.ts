import { onlineOrderTransition } from '@contracts/onlineOrders';

import { minutesFromNow, orderOnline } from '../../onlineOrders';
import { sampleMedicine } from '../../samples/medicines';
import type { Demo } from '../businesses';

function oneBox(index: number) {
  const { name, boxBarcode } = sampleMedicine(index);
  return { name, barcode: boxBarcode, qty: 1 };
}

export default async function addOnlineOrders({ owner: { pharmacy }, staff }: Demo) {
  const unknown = { name: 'Nước muối sinh lý', barcode: '2099000000014', qty: 2 };
  const orders = [
    { contact_name: 'Chị Ngọc Diệp', distance_km: 1.2, items: [oneBox(2), oneBox(1)], steps: 0 },
    { contact_name: 'Anh Văn Tùng', distance_km: 0.6, items: [oneBox(4), unknown], steps: 0 },
    { contact_name: 'Cô Bảy Hiền', distance_km: 2.4, items: [oneBox(6)], steps: 1 },
    { contact_name: 'Chú Tư Lộc', distance_km: 0.9, items: [oneBox(7)], steps: 3 },
  ];
  for (const { items, steps, ...details } of orders) {
    const { id } = await orderOnline(pharmacy.id, items, { ...details, deadline: minutesFromNow(8 * 60) });
    for (const to of (['accepted', 'ready', 'completed'] as const).slice(0, steps)) {
      await staff.send(onlineOrderTransition, { id, to });
    }
  }
}
