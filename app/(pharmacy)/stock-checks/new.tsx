export { CountScreen as default } from '@/features/stock/checks/counting/CountScreen';
