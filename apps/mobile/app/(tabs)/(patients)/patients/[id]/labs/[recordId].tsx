export { PanelEditorScreen as default } from '@/features/labs/panel-editor-screen';
