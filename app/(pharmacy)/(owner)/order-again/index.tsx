export { PastOrdersScreen as default } from '@/features/ordering/order-again/PastOrdersScreen';
