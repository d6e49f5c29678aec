export { GoodsInHistoryScreen as default } from '@/features/stock/goods-in/history/GoodsInHistoryScreen';
