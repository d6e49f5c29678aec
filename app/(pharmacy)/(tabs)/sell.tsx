export { SellScreen as default } from '@/features/selling/counter/SellScreen';
