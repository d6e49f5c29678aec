export { StockScreen as default } from '@/features/stock/products/list/StockScreen';
