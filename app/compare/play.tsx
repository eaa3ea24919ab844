export { CompareScreen as default } from '@/screens/CompareScreen';
