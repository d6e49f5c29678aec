export { RestockScreen as default } from '@/features/ordering/restock/RestockScreen';
