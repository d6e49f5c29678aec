export { JoinPharmacyScreen as default } from '@/features/account/welcome/JoinPharmacyScreen';
