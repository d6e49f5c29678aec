export { ChoosePathScreen as default } from '@/features/account/welcome/ChoosePathScreen';
