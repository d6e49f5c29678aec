export { PasteListScreen as default } from '@/features/ordering/paste-list/PasteListScreen';
