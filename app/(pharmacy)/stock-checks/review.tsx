export { ReviewScreen as default } from '@/features/stock/checks/review/ReviewScreen';
