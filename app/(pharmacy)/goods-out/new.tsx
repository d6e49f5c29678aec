export { GoodsOutFormScreen as default } from '@/features/stock/goods-out/form/GoodsOutFormScreen';
