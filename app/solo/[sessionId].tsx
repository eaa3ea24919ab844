export { SoloResultScreen as default } from '@/screens/SoloResultScreen';
