export { ProductImportScreen as default } from '@/features/stock/import/ProductImportScreen';
