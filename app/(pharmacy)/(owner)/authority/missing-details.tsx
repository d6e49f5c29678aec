export { GapsScreen as default } from '@/features/authority/gaps/GapsScreen';
