export { RegisterSupplierScreen as default } from '@/features/account/welcome/RegisterSupplierScreen';
