export { IncomingOrdersScreen as default } from '@/features/supplier/orders/IncomingOrdersScreen';
