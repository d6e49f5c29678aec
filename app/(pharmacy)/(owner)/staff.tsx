export { TeamScreen as default } from '@/features/account/team/TeamScreen';
