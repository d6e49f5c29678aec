export { ProductEditorScreen as default } from '@/features/stock/products/editor/ProductEditorScreen';
