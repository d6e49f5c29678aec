import type { FieldTable } from '@/lib/sheets/layout';
import type { ListedItem } from '@contracts/imports';

export type ItemFields = Omit<ListedItem, 'id' | 'in_use'>;
export type Field = Exclude<keyof ItemFields, 'old_reg_no' | 'archived'>;

const headings = (vietnamese: string, english: string) => `${vietnamese}, ${english}`.split(', ');

export const PRICE_LIST_FIELDS: FieldTable<Field> = {
  name: {
    required: true,
    headings: headings(
      'Tên hàng, Tên thuốc, Tên sản phẩm, Tên hàng hóa, Tên mặt hàng, Tên SP, Tên biệt dược, Tên thương mại, Tên, Sản phẩm, Mặt hàng, Hàng hóa, Biệt dược',
      'Name, Item name, Product name, Drug name, Product, Item, Medicine, Description',
    ),
  },
  price: {
    required: true,
    headings: headings(
      'Giá sỉ, Giá bán sỉ, Giá bán buôn, Giá buôn, Đơn giá có VAT, Đơn giá sau VAT, Giá có VAT, Giá sau VAT, Giá sau thuế, Đơn giá, Giá bán, Giá niêm yết, Giá',
      'Wholesale price, Unit price, List price, Price',
    ),
  },
  code: {
    headings: headings(
      'Mã hàng, Mã sản phẩm, Mã SP, Mã thuốc, Mã hàng hóa, Mã HH, Mã số, Mã',
      'Item code, Product code, Code, SKU',
    ),
  },
  packing: {
    headings: headings(
      'Quy cách, Quy cách đóng gói, Qui cách, Đóng gói, QCĐG, QC',
      'Packing, Packaging, Pack, Pack size',
    ),
  },
  unit: { headings: headings('Đơn vị bán, ĐVT, Đơn vị tính, Đơn vị', 'Selling unit, Unit, UOM') },
  pack_size: { headings: headings('Quy đổi, Số lượng quy đổi, Hệ số quy đổi', 'Units per pack') },
  base_unit: { headings: headings('Đơn vị nhỏ nhất, Đơn vị cơ bản, Đơn vị lẻ', 'Smallest unit, Base unit') },
  min_order_qty: {
    headings: headings(
      'Đặt tối thiểu, SL tối thiểu, Số lượng tối thiểu, SL đặt tối thiểu, Tối thiểu',
      'Minimum order, Minimum order quantity, Min order qty, Min order, Min qty, Minimum, MOQ',
    ),
  },
  in_stock: {
    headings: headings(
      'Tình trạng, Tình trạng hàng, Còn hàng, Trạng thái, Tồn kho, SL tồn',
      'Availability, In stock, Stock, Status',
    ),
  },
  ingredient: {
    headings: headings('Hoạt chất, Tên hoạt chất, Thành phần', 'Active ingredient, Ingredient, Ingredients'),
  },
  strength: { headings: headings('Hàm lượng, Nồng độ hàm lượng, Nồng độ', 'Strength') },
  maker: {
    headings: headings(
      'Nhà sản xuất, Hãng sản xuất, Cơ sở sản xuất, Nhà SX, Hãng SX, Hãng',
      'Maker, Manufacturer, Manufacturer name',
    ),
  },
  reg_no: {
    headings: headings(
      'Số đăng ký, Số đăng kí, SĐK, Số ĐK, Số GPLH',
      'Registration number, Registration no, Reg no',
    ),
  },
  barcode: { headings: headings('Mã vạch', 'Barcode, GTIN, EAN') },
  rx: { headings: headings('Thuốc kê đơn, Kê đơn', 'Prescription only, Prescription, Rx') },
};

/** A new item, before the file has its say. */
export const BLANK_ITEM: ItemFields = {
  name: '',
  code: null,
  ingredient: '',
  strength: '',
  reg_no: null,
  old_reg_no: null,
  rx: false,
  maker: '',
  packing: '',
  barcode: null,
  unit: 'hộp',
  pack_size: null,
  base_unit: null,
  price: 0,
  in_stock: true,
  min_order_qty: 1,
  archived: false,
};
