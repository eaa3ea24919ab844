export { MarkerEditorScreen as default } from '@/screens/MarkerEditorScreen';
