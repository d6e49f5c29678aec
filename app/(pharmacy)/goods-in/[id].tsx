export { GoodsInScreen as default } from '@/features/stock/goods-in/history/GoodsInScreen';
