export { TiersScreen as default } from '@/features/supplier/tiers/TiersScreen';
