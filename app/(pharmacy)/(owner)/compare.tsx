export { CompareScreen as default } from '@/features/ordering/compare/CompareScreen';
