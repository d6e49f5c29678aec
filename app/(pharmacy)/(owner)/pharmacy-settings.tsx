export { PharmacySettingsScreen as default } from '@/features/account/more/PharmacySettingsScreen';
