export { PostedGoodsOutScreen as default } from '@/features/stock/goods-out/history/PostedGoodsOutScreen';
