export { SoloScreen as default } from '@/screens/SoloScreen';
