export { RecoveryCodeScreen as default } from '@/screens/RecoveryCodeScreen';
