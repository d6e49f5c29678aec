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
      'public.pharmacies',
      'public.product_links',
      'public.product_packs',
      'public.profiles',
      'public.stock_check_lines',
      'public.stock_checks',
      'public.stock_movements',
    ],
    { select: [...PHARMACY_MEMBERS, 'operator'] },
  ),
  ...assignAccess(
    [
      'public.authority_records',
      'public.deletion_requests',
      'public.flagged_commands',
      'public.sale_lines',
      'public.sales',
    ],
    { select: ['owner', 'operator'] },
  ),
  ...assignAccess(
    [
      'public.purchase_order_events',
      'public.purchase_order_lines',
      'public.purchase_orders',
      'public.tier_assignments',
    ],
    { select: [...ORDER_PARTIES, 'operator'] },
  ),
  'public.products': { select: [...PHARMACY_MEMBERS, 'operator'], insert: ['owner'], update: ['owner'] },
  'public.catalog_items': {
    select: [...ORDER_PARTIES, 'operator', 'otherOwner'],
    insert: ['supplier'],
    update: ['supplier'],
  },
  'public.discount_tiers': {
    select: [...ORDER_PARTIES, 'operator'],
    insert: ['supplier'],
    update: ['supplier'],
    delete: ['supplier'],
  },
  'public.pharmacy_invites': { select: ['owner'] },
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
      'private.cached_outlooks',
      'private.daily_takings',
      'private.document_counters',
      'private.document_ids',
      'private.imported_products',
      'private.lent_details',
      'private.online_order_moves',
      'private.outlook_cache_cursors',
      'private.past_prices',
      'private.product_takings',
      'private.product_versions',
      'private.purchase_order_moves',
      'private.stock_versions',
    ],
    {},
  ),
};
