export { EncounterEditorScreen as default } from '@/features/encounters/encounter-editor-screen';
