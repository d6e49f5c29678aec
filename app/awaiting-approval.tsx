export { AwaitingApprovalScreen as default } from '@/features/account/welcome/AwaitingApprovalScreen';
