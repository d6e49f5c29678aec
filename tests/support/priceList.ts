import { buildCsvFile, buildXlsxFile } from './sheets';
import { firstIndexes, sampleMedicine } from '../../dev/samples/medicines';

export const TYPED_PRICE_LIST = buildCsvFile('bang-gia-thang-3.csv', [
  'Báo giá tháng 3, áp dụng toàn quốc',
  '',
  ' TÊN THUỐC ;Mã vạch;Quy cách;đvt;Giá sỉ (VNĐ);Tối thiểu',
  'NHÓM TIÊU HÓA;;;;;',
  'Omeprazol 20mg;0036000291452;Hộp 03 vỉ x 10 viên;HỘP;27.000;5',
  'Loperamid 2mg (h/100v);;;;1.150.000 đ;',
  'Diosmectit 3g (h/30g);;;;96k;',
  'Berberin 100mg;;Lọ 50, 100 viên;Lọ;18000;',
  ';;;;;',
  'Domperidon 10mg;8.93456E+12;Hộp 30 viên;Hộp;21.000;1',
  'Men vi sinh;;Hộp 10 ống x 5ml;Hộp;Liên hệ;1',
]);

/** In order: an item that `TYPED_PRICE_LIST` changes, one that it leaves unchanged, and one that it omits. */
export const EXISTING_ITEMS = [
  {
    name: 'Loperamid 2mg (h/100v)',
    pack_size: 100,
    base_unit: 'viên',
    price: 1_000_000,
    maker: 'Dược Cù Lao',
  },
  { name: 'Berberin 100mg', packing: 'Lọ 50, 100 viên', unit: 'lọ', price: 18_000 },
  { name: 'Than hoạt tính 200mg' },
];

export const buildPriceList = (rowCount) =>
  buildXlsxFile('bang-gia.xlsx', [
    ['Mã hàng', 'Tên thuốc', 'Hoạt chất', 'Hàm lượng', 'SĐK', 'Nhà sản xuất', 'Quy cách', 'Đơn giá'],
    ...firstIndexes(rowCount).map((index) => {
      const { name, ingredient, strength, reg_no, maker, perBox, unit, unitCost } = sampleMedicine(index);
      const packing = `Hộp ${perBox} ${unit}`;
      return [`T${index}`, name, ingredient, strength, reg_no, maker, packing, perBox * unitCost];
    }),
  ]);
