import type { NumberCode, UnitSystem } from '@gi/clinical';
import { create } from 'zustand';
import { preferences } from '@/device/preferences';
import type { Language } from '@/domain/languages';
import { createQueue } from '@/domain/queue';

/** Kept unencrypted, so nothing about a patient belongs here. */
export interface Settings {
  unitSystem: UnitSystem | null;
  language: Language | null;
  disclaimerAcceptedAt: string | null;
  lockEnabled: boolean;
  lockGraceSec: number;
  lastBackupAt: string | null;
  recentCalculators: string[];
  laboratoryConstants: Partial<Record<NumberCode, number>>;
}

const KEY = 'settings';

export const useSettings = create<Settings>(() => ({
  unitSystem: null,
  language: null,
  disclaimerAcceptedAt: null,
  lockEnabled: false,
  lockGraceSec: 60,
  lastBackupAt: null,
  recentCalculators: [],
  laboratoryConstants: {},
}));

/** Rejects if the settings cannot be read. The app then stays shut, since it cannot know whether the lock is on. */
export async function loadSettings(): Promise<void> {
  useSettings.setState(((await preferences.read(KEY)) ?? {}) as Partial<Settings>);
}

const inTurn = createQueue();

/** Takes effect only once it is stored, so a setting that is shown is one that survives a restart. */
export function changeSettings(changes: Partial<Settings>): Promise<void> {
  return inTurn(async () => {
    await preferences.write(KEY, { ...useSettings.getState(), ...changes });
    useSettings.setState(changes);
  });
}

/** For screens behind the first launch, where units have been chosen. */
export function useUnitSystem(): UnitSystem {
  const unitSystem = useSettings((settings) => settings.unitSystem);
  if (!unitSystem) throw new Error('No unit system has been chosen');
  return unitSystem;
}
