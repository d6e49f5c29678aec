export { SaleScreen as default } from '@/features/selling/history/SaleScreen';
