export { RestoreScreen as default } from '@/screens/RestoreScreen';
