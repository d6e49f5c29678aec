import { router } from 'expo-router';

/** An item to edit, or what a new one starts from: a scanned `barcode`, or the item that it is `like`. */
export type EditorParams = Partial<Record<'id' | 'barcode' | 'like', string>>;

export const openItemEditor = (params: EditorParams = {}) =>
  router.push({ pathname: '/supplier/item', params });

export const openPriceList = () => router.push('/supplier/import');

export const returnToCatalog = () => router.dismissTo('/supplier/catalog');
