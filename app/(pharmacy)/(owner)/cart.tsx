export { CartScreen as default } from '@/features/ordering/cart/CartScreen';
