import { create } from 'zustand';
import type { RecordKey } from '@/data/patients';

/** The panel that the editor last saved, for the patient's screen to offer its scores. */
export const useJustSaved = create<{ panel?: RecordKey }>(() => ({}));
