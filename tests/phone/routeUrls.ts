import { readdirSync } from 'node:fs';

/** The dataset caller who opens the route files with a given prefix. The owner opens all others. */
const CALLER_BY_FILE_PREFIX = {
  '(auth)/': 'anonymous',
  '(supplier)/': 'supplier',
  'awaiting-approval': 'unapprovedSupplier',
  'welcome/': 'userWithoutProfile',
};

/** URL templates for the routes that take parameters. `{name}` is the id of that dataset record. */
const URL_TEMPLATES_BY_ROUTE = {
  '/+not-found': ['/no-such-route'],
  '/authority/missing-details': ['/authority/missing-details?from=2026-01-01&to=2026-01-31'],
  '/authority/records/[id]': ['/authority/records/{authorityRecord}'],
  '/compare': ['/compare?item={item}', '/compare?product={product}'],
  '/flagged/[id]': ['/flagged/{flaggedSale}'],
  '/goods-in/[id]': ['/goods-in/{receipt}'],
  '/goods-in/new': ['/goods-in/new', '/goods-in/new?order={shippedOrder}'],
  '/goods-out/[id]': ['/goods-out/{goodsOut}'],
  '/goods-out/new': ['/goods-out/new', '/goods-out/new?lot={lot}'],
  '/news/[id]': ['/news/{newsItem}'],
  '/order-again/[id]': ['/order-again/{shippedOrder}'],
  '/orders': ['/orders?segment=suppliers', '/orders?segment=orders', '/orders?segment=online'],
  '/product-editor': ['/product-editor', '/product-editor?id={product}'],
  '/products/[id]': ['/products/{product}'],
  '/purchase-orders/[id]': ['/purchase-orders/{sentOrder}', '/purchase-orders/{shippedOrder}'],
  '/sales/[id]': ['/sales/{sale}'],
  '/stock-checks/[id]': ['/stock-checks/{stockCheck}'],
  '/supplier/item': ['/supplier/item', '/supplier/item?id={item}'],
  '/supplier/order/[id]': ['/supplier/order/{sentOrder}'],
  '/suppliers/[id]': ['/suppliers/{supplier}'],
};

function getCallerName(routeFile) {
  const prefix = Object.keys(CALLER_BY_FILE_PREFIX).find((candidate) => routeFile.startsWith(candidate));
  return prefix ? CALLER_BY_FILE_PREFIX[prefix] : 'owner';
}

function getUrlTemplates(routeFile) {
  const route = `/${routeFile.replace(/\(\w+\)\//g, '').replace(/(\/index)?\.tsx$/, '')}`;
  if (route in URL_TEMPLATES_BY_ROUTE) return URL_TEMPLATES_BY_ROUTE[route];
  if (route.includes('[')) throw new Error(`Add the dynamic route ${route} to URL_TEMPLATES_BY_ROUTE.`);
  return [route];
}

/** Lists every screen in app/, so that a new route is tested without further setup. `index.tsx` only redirects. */
export function listRouteCases() {
  return readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx') && file !== 'index.tsx')
    .flatMap((file) =>
      getUrlTemplates(file).map((urlTemplate) => ({ callerName: getCallerName(file), urlTemplate })),
    )
    .sort((a, b) => a.callerName.localeCompare(b.callerName));
}

export function buildUrl(urlTemplate, dataset) {
  const records = { ...dataset, supplier: { id: dataset.supplier_id } };
  return urlTemplate.replace(/\{(\w+)\}/, (_placeholder, recordName) => records[recordName].id);
}
