export { TrendsScreen as default } from '@/screens/TrendsScreen';
