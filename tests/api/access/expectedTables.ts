const PHARMACY_MEMBERS = ['owner', 'staff'];
const ORDER_PARTIES = [...PHARMACY_MEMBERS, 'supplier'];
const assignAccess = (names, access) => Object.fromEntries(names.map((name) => [name, access]));

/** The caller types that may run each SQL operation on the dataset's rows. Everything else must be denied. */
export const EXPECTED_TABLES = {
  ...assignAccess(
    [
      'private.online_orders',
      'public.goods_in',
      'public.goods_in_lines',
      'public.goods_out',
      'public.goods_out_lines',
      'public.lot_reservations',
      'public.lots',
      'public.online_order_items',
      'public.online_orders',
      'public.product_links',
      'public.product_packs',
      'public.stock_check_lines',
      'public.stock_checks',
      'public.stock_movements',
    ],
    { select: PHARMACY_MEMBERS },
  ),
  ...assignAccess(
    [
      'public.authority_records',
      'public.flagged_commands',
      'public.pharmacy_invites',
      'public.sale_lines',
      'public.sales',
    ],
    { select: ['owner'] },
  ),
  ...assignAccess(
    [
      'public.purchase_order_events',
      'public.purchase_order_lines',
      'public.purchase_orders',
      'public.tier_assignments',
    ],
    { select: ORDER_PARTIES },
  ),
  'public.products': { select: PHARMACY_MEMBERS, insert: ['owner'], update: ['owner'] },
  'public.catalog_items': {
    select: [...ORDER_PARTIES, 'otherOwner'],
    insert: ['supplier'],
    update: ['supplier'],
  },
  'public.discount_tiers': {
    select: ORDER_PARTIES,
    insert: ['supplier'],
    update: ['supplier'],
    delete: ['supplier'],
  },
  'public.pharmacies': { select: [...PHARMACY_MEMBERS, 'operator'] },
  'public.profiles': { select: [...PHARMACY_MEMBERS, 'operator'] },
  'public.deletion_requests': { select: ['owner', 'operator'] },
  'public.suppliers': { select: [...ORDER_PARTIES, 'operator', 'otherOwner'] },
  'public.news_items': {
    select: [...ORDER_PARTIES, 'unapprovedSupplier', 'operator', 'otherOwner', 'otherSupplier'],
    insert: ['operator'],
    update: ['operator'],
    delete: ['operator'],
  },
  ...assignAccess(
    [
      'private.authority_accounts',
      'private.authority_starts',
      'private.authority_units',
      'private.daily_takings',
      'private.document_counters',
      'private.document_ids',
      'private.imported_products',
      'private.lent_details',
      'private.online_order_moves',
      'private.past_prices',
      'private.product_takings',
      'private.product_versions',
      'private.purchase_order_moves',
      'private.stock_versions',
    ],
    {},
  ),
};
