export { QueueScreen as default } from '@/features/selling/offline/QueueScreen';
