export { PremiumScreen as default } from '@/screens/PremiumScreen';
