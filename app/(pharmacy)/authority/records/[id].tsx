export { RecordScreen as default } from '@/features/authority/record/RecordScreen';
