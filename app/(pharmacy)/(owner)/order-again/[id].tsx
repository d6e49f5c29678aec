export { OrderAgainScreen as default } from '@/features/ordering/order-again/OrderAgainScreen';
