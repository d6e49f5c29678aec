export { StockChecksScreen as default } from '@/features/stock/checks/history/StockChecksScreen';
