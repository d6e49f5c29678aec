export { CompanyScreen as default } from '@/features/account/more/CompanyScreen';
