export { CatalogScreen as default } from '@/features/supplier/catalog/list/CatalogScreen';
