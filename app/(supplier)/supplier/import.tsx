export { PriceListScreen as default } from '@/features/supplier/price-list/PriceListScreen';
