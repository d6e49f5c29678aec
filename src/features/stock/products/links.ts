import { router } from 'expo-router';

export const openProduct = (id: string) => router.push(`/products/${id}`);

export const openEditor = (id?: string) =>
  router.push({ pathname: '/product-editor', params: id ? { id } : {} });

export const openOffers = (product: string) => router.push({ pathname: '/compare', params: { product } });

export const openGoodsOut = (lot: string) => router.push({ pathname: '/goods-out/new', params: { lot } });

export const openImport = () => router.push('/product-import');
