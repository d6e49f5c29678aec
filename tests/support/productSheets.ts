import { times } from './outcomes';
import { buildCsvFile, buildXlsxFile } from './sheets';
import { sampleMedicine } from '../../dev/samples/medicines';

const KIOTVIET_HEADINGS =
  'Nhóm hàng(3 Cấp),Mã hàng,Tên hàng,Giá bán,Giá vốn,Tồn kho,Dự kiến hết hàng,ĐVT,Mã ĐVT Cơ bản,Quy đổi,Đang kinh doanh';
const KIOTVIET_LOT_COUNT = 30;

const buildHeader = (lotCount) => [
  ...KIOTVIET_HEADINGS.split(','),
  ...times(lotCount, (index) => [`Lô ${index + 1}`, `Hạn sử dụng ${index + 1}`, `Tồn ${index + 1}`]).flat(),
];

export const KIOTVIET_EXPORT = buildCsvFile('DanhSachSanPham.csv', [
  buildHeader(2).join(','),
  'Thuốc>>Kháng sinh,SP01,Amoxicillin 500mg,"1,500.0",950.0,130.0,26 ngày,Viên,,1.0,1,0126,15/01/2024,30,0926,02/09/2049,100',
  'Thuốc>>Kháng sinh,SP02,Amoxicillin 500mg,"140,000.0","95,000.0",1.3,26 ngày,HỘP,SP01,100.0,1,0126,15/01/2024,0.3,0926,02/09/2049,1',
  'Thuốc>>Tiêu hóa,SP03,Diosmectit 3g,"120,000.0","90,000.0",2.5,---,Hộp,,1.0,1,D7,31/08/2049,2.5,,,',
  'Hàng khác,036000291452,Nhiệt kế điện tử,"85,000.0","60,000.0",4.0,---,Cái,,1.0,1,,,,,,',
  'Thuốc>>Tiêu hóa,SP05,Men vi sinh Bacillus clausii 2 tỷ bào tử hỗn dịch uống cho trẻ em 5ml,"7,000.0","5,200.0",-2.0,---,Ống,,1.0,1,,,,,,',
  'Thuốc>>Tiêu hóa,SP06,Loperamid 2mg,Liên hệ,380.0,0.0,---,Viên,,1.0,1,,,,,,',
]);

/** A workbook with two rows for each product: its base unit with two lots, and a box of 100. */
export function buildKiotVietExport(productCount) {
  const rows = times(productCount, (index) => {
    const { name, unit, unitCost } = sampleMedicine(index);
    const code = `SP${index}`;
    const buildLotCells = (qty) => ['0126', '15/01/2049', qty, '0926', '02/09/2049', qty];
    return [
      ['Thuốc', code, name, 2 * unitCost, unitCost, 200, '40 ngày', unit, null, 1, 1, ...buildLotCells(100)],
      ['Thuốc', `${code}H`, name, 200 * unitCost, null, 2, null, 'hộp', code, 100, 1, ...buildLotCells(1)],
    ];
  });
  return buildXlsxFile('DanhSachSanPham.xlsx', [buildHeader(KIOTVIET_LOT_COUNT), ...rows.flat()]);
}
