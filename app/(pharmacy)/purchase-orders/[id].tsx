export { PurchaseOrderScreen as default } from '@/features/ordering/orders/PurchaseOrderScreen';
