export { SalesScreen as default } from '@/features/selling/history/SalesScreen';
