import type { FieldTable } from '@/lib/sheets/layout';
import type { Problem } from '@/lib/sheets/rows';

const named = (headings: string) => ({ headings: headings.split(', ') });

/** The first two headings are the ones that our own files have, in Vietnamese and in English. */
export const PRODUCT_FIELDS = {
  name: {
    ...named(
      'Tên hàng, Name, Tên sản phẩm, Tên thuốc, Tên hàng hóa, Tên SP, Product name, Sản phẩm, Tên, Product',
    ),
    required: true,
  },
  unit: named('Đơn vị, Unit, ĐVT, Đơn vị tính, Đơn vị cơ bản'),
  pack_size: named('Quy đổi, Pack size, Giá trị quy đổi, Hệ số quy đổi, Tỷ lệ quy đổi'),
  sell_price: named(
    'Giá bán, Sell price, Giá bán lẻ, Đơn giá bán, Giá lẻ, Selling price, Đơn giá, Giá, Price',
  ),
  cost: named('Giá vốn, Cost, Giá nhập, Đơn giá nhập, Giá mua, Cost price'),
  stock: named(
    'Số lượng tồn, Quantity, Tồn lô, SL tồn, Số lượng, SL, Tồn kho, Tồn, Tồn cuối, Stock, Qty, On hand',
  ),
  lot_no: named('Số lô, Lot number, Lô, Lô sản xuất, Lô SX, Lot, Lot no, Batch, Lô 1'),
  expiry: named('Hạn dùng, Expiry, Hạn sử dụng, HSD, Ngày hết hạn, Expiry date, Exp, Hạn sử dụng 1'),
  min_stock: named('Tồn tối thiểu, Minimum stock, Tồn nhỏ nhất, Min stock'),
  barcode: named('Mã vạch, Barcode, GTIN, EAN'),
  ingredient: named('Hoạt chất, Active ingredient, Thành phần, Ingredient'),
  strength: named('Hàm lượng, Strength, Nồng độ'),
  maker: named('Nhà sản xuất, Maker, Hãng sản xuất, Manufacturer, Thương hiệu'),
  reg_no: named('Số đăng ký, Registration number, SĐK, Số ĐK, Số đăng kí, Reg no'),
  rx: named('Kê đơn, Prescription, Thuốc kê đơn, Bán theo đơn, Prescription required, Rx'),
  is_medicine: named('Là thuốc, Is a medicine, Is medicine'),
  active: named('Đang kinh doanh, On sale, Đang bán, Active'),
  code: named('Mã hàng, Code, Mã sản phẩm, Mã thuốc, Mã SP, Product code, SKU, Mã'),
  base_code: named('Mã ĐVT cơ bản, Base unit code'),
  group: named('Nhóm hàng, Group, Nhóm, Nhóm thuốc, Nhóm sản phẩm, Danh mục, Category'),
  days_left: named('Dự kiến hết hàng, Days of stock left'),
} satisfies FieldTable<string>;

export type ProductField = keyof typeof PRODUCT_FIELDS;

/** Why a row stays out. */
export type Fault =
  | 'not_number'
  | 'unclear_number'
  | 'month_first'
  | 'code_repeated'
  | 'no_base'
  | 'pack_repeated'
  | 'too_many_packs'
  | 'value_too_high'
  | 'with_row';

/** What to check in a row that goes in. */
export type Remark =
  | 'negative_stock'
  | 'stock_not_whole'
  | 'lots_differ'
  | 'lot_repeated'
  | 'pack_stock'
  | 'price_rounded'
  | 'other_price'
  | 'barcode_repeated'
  | 'no_unit'
  | 'continues_row';

export type ProductFault = Problem<ProductField, Fault>;
export type ProductRemark = Problem<ProductField, Remark>;
