export { SheetEditorScreen as default } from '@/screens/SheetEditorScreen';
