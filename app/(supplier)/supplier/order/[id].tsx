export { IncomingOrderScreen as default } from '@/features/supplier/orders/IncomingOrderScreen';
