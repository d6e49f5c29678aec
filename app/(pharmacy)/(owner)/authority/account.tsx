export { AuthorityAccountScreen as default } from '@/features/authority/account/AuthorityAccountScreen';
