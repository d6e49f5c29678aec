export { GoodsOutHistoryScreen as default } from '@/features/stock/goods-out/history/GoodsOutHistoryScreen';
