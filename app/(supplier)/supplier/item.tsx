export { ItemEditorScreen as default } from '@/features/supplier/catalog/editor/ItemEditorScreen';
