export { ForgotPasswordScreen as default } from '@/features/account/sign-in/ForgotPasswordScreen';
