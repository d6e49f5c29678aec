export { FlaggedWorkScreen as default } from '@/features/selling/offline/FlaggedWorkScreen';
