export { ProductScreen as default } from '@/features/stock/products/detail/ProductScreen';
