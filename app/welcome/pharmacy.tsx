export { CreatePharmacyScreen as default } from '@/features/account/welcome/CreatePharmacyScreen';
