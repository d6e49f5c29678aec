import { randomUUID } from 'node:crypto';

import { minutesFromNow } from '../../../dev/onlineOrders';
import { theseDays } from '../../support/authority';
import { orderOf } from '../../support/given';
import { countOf, receiptOf } from '../../support/goods';
import { lineOf, minutesAgo, saleOf } from '../../support/sales';

const SIGNED_IN_CALLERS = [
  'owner',
  'staff',
  'supplier',
  'unapprovedSupplier',
  'deactivatedStaff',
  'userWithoutProfile',
];

const allowCallers = (allowedCallers, inputsByName) =>
  Object.entries(inputsByName).map(([name, input]) => ({ name, allowedCallers, input }));
const pickId = ({ id }) => ({ id });

/** Lists each SQL function with its allowed callers and a valid input that targets the dataset's rows. */
export function listExpectedFunctions(dataset) {
  const { pharmacy_id, supplier_id, item, product, lot, callers } = dataset;
  const id = randomUUID();
  const dateRange = theseDays();
  const name = 'Mới';
  const reason = 'Nhầm';
  const productImport = { products: [{ row: 2, code: product.id, name, unit: product.unit, maker: name }] };
  return [
    ...allowCallers(['owner'], {
      attach_barcode: { product_id: product.id, pack_id: product.packs[0].id, barcode: '123' },
      authority_settings: {},
      cheaper_offers: { item_ids: [item.id] },
      check_carts: { item_ids: [item.id], order_ids: [dataset.sentOrder.id] },
      compare_offers: { product_id: product.id },
      correct_lot: { id, lot_id: dataset.receiptLot.id, lot_no: name, expiry: lot.expiry },
      create_product: { id, name },
      delete_product: pickId(dataset.unusedProduct),
      import_products: productImport,
      likely_items: { product_id: product.id },
      link_item: { product_id: product.id, catalog_item_id: item.id, units_per_pack: 100 },
      list_candidates: { lines: [{ words: item.name, qty: 1 }] },
      list_shops: {},
      match_authority_unit: { unit: 'viên', unit_id: 'Viên' },
      order_offers: pickId(dataset.sentOrder),
      pharmacy_team: {},
      place_purchase_order: orderOf(callers.supplier, [1], 5),
      prescription_review: {},
      preview_product_import: productImport,
      renew_invite_code: {},
      resolve_flagged: { id: dataset.flaggedSale.id, to: 'dismissed', reason },
      restock_suggestions: {},
      review_prescriptions: { rx: [product.id], not_rx: [] },
      search_offers: { supplier_id },
      set_authority_start: { starts_at: minutesAgo(60), opening_already_sent: true },
      shop_detail: { id: supplier_id },
      unlink_item: { catalog_item_id: item.id },
      update_member: { id: callers.staff.profile.id, role: 'owner' },
      update_pharmacy: { id: pharmacy_id, name },
      update_product: { id: product.id, sell_price: 1 },
      void_goods_in: { id: dataset.receipt.id, reason },
      void_sale: { id: dataset.sale.id, reason },
    }),
    ...allowCallers(['owner', 'staff'], {
      authority_file: dateRange,
      authority_gaps: dateRange,
      authority_overview: dateRange,
      authority_record: pickId(dataset.authorityRecord),
      authority_record_list: dateRange,
      best_sellers: {},
      counted_lots: pickId(dataset.stockCheck),
      deliveries_to_receive: {},
      delivery_detail: pickId(dataset.shippedOrder),
      find_invoice: { invoice_no: dataset.privateText, supplier_name: dataset.receipt.supplier_name },
      flagged_detail: pickId(dataset.flaggedSale),
      flagged_work: { status: 'open' },
      goods_in_detail: pickId(dataset.receipt),
      goods_in_history: {},
      goods_out_detail: pickId(dataset.goodsOut),
      goods_out_history: {},
      home_summary: {},
      known_suppliers: { query: '' },
      list_online_orders: { open: true },
      lots_to_recount: {},
      match_online_item: { id: dataset.newOnlineOrder.id, line_no: 1, product_id: product.id },
      online_order_transition: { id: dataset.acceptedOnlineOrder.id, to: 'ready' },
      open_online_orders: {},
      owner_warnings: {},
      post_goods_in: receiptOf([{ product_id: product.id }]),
      post_goods_out: { id, kind: 'loss', reason, lines: [{ lot_id: lot.id, qty: 1 }] },
      post_sale: saleOf([lineOf(product, 1)], { pharmacy_id }),
      post_stock_check: { ...countOf([[lot, 50]]), pharmacy_id },
      product_movements: { product_id: product.id },
      reserving_orders: { lot_id: lot.id },
      sale_detail: pickId(dataset.sale),
      sales_history: dateRange,
      sales_report: dateRange,
      stock_changes: { after: null },
      stock_check_detail: pickId(dataset.stockCheck),
      stock_check_history: {},
    }),
    ...allowCallers(['supplier'], {
      add_catalog_item: { id, supplier_id, name, price: 1 },
      add_catalog_items: { items: [{ ...item, id, name }] },
      assign_tier: { pharmacy_id, tier_id: null },
      catalog_item_detail: pickId(item),
      change_catalog_items: { items: [{ id: item.id, price: 1 }] },
      count_own_catalog: {},
      delete_tier: pickId(dataset.tier),
      list_customers: {},
      list_own_catalog: {},
      list_tiers: {},
      remove_catalog_item: pickId(item),
      save_tier: { id: dataset.tier.id, name, percent: 50 },
      update_catalog_item: { id: item.id, price: 1 },
      update_supplier: { id: supplier_id, delivery_days: 9 },
      whole_catalog: {},
    }),
    ...allowCallers(['owner', 'supplier'], {
      purchase_order_transition: (callerType) => ({
        id: dataset.sentOrder.id,
        to: ['supplier', 'unapprovedSupplier', 'otherSupplier'].includes(callerType)
          ? 'confirmed'
          : 'cancelled',
      }),
    }),
    ...allowCallers(['owner', 'staff', 'supplier'], {
      count_purchase_orders: {},
      list_news: {},
      list_purchase_orders: {},
      news_article: pickId(dataset.newsItem),
      purchase_order_detail: pickId(dataset.shippedOrder),
      update_profile: { id: callers.staff.profile.id, name },
    }),
    ...allowCallers(SIGNED_IN_CALLERS, {
      create_pharmacy: { user_name: name, name, license_no: name, province: 'Huế', district: name },
      deletion_outlook: {},
      join_pharmacy: { user_name: name, invite_code: callers.owner.pharmacy.invite_code },
      my_account: {},
      request_deletion: {},
      register_supplier: { user_name: name, name, tax_code: '0312345678' },
    }),
    ...allowCallers([...SIGNED_IN_CALLERS, 'operator'], { ping: {} }),
    ...allowCallers(['operator'], {
      approve_supplier: { supplier_id },
      authority_awaited: { pharmacy_id, ...dateRange },
      authority_claim: { pharmacy_id, ...dateRange },
      authority_end_turn: { pharmacy_id },
      authority_keep_units: { pharmacy_id, units: [] },
      authority_progress: { pharmacy_id, ...dateRange },
      authority_reopen: { pharmacy_id, ...dateRange },
      authority_settle: { pharmacy_id, results: [] },
      authority_take_turn: { pharmacy_id },
      delete_request: pickId(dataset.deletionRequest),
      open_deletion_requests: {},
      receive_online_order: {
        pharmacy_id,
        external_ref: id,
        contact_name: name,
        distance_km: 1,
        deadline: minutesFromNow(30),
        items: [{ name, qty: 1 }],
      },
    }),
  ];
}

/** Lists the Edge Functions that have no SQL function of the same name. */
export const listExpectedEdgeOnlyFunctions = () =>
  allowCallers(['owner', 'staff'], {
    authority_connect: {},
    authority_endpoint: {},
    authority_export: theseDays(),
  });
