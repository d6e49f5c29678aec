export { ExportScreen as default } from '@/features/authority/export/ExportScreen';
