export { EditorScreen as default } from '@/components/expense/editor-screen';
