export { FlowSheetScreen as default } from '@/features/labs/flow-sheet-screen';
