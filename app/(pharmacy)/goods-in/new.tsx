export { NewGoodsInScreen as default } from '@/features/stock/goods-in/form/NewGoodsInScreen';
