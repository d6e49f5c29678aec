export { WarningsScreen as default } from '@/features/stock/warnings/WarningsScreen';
