export { ShopScreen as default } from '@/features/ordering/marketplace/ShopScreen';
