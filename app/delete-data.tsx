export { DeleteDataScreen as default } from '@/features/account/more/DeleteDataScreen';
