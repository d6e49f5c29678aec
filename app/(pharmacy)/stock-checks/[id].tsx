export { PostedCheckScreen as default } from '@/features/stock/checks/history/PostedCheckScreen';
