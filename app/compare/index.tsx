export { ComparePickerScreen as default } from '@/screens/ComparePickerScreen';
