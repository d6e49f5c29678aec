export { FlagScreen as default } from '@/features/selling/offline/FlagScreen';
