import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { BackupError, type BackupPhase, type BackupProblem, type OnProgress } from '@/domain/backup';

export interface Progress {
  phase: BackupPhase;
  percent: number;
}

/** Runs one long task at a time. Cancel, or leaving the screen, makes its next report of progress throw. */
export function useBackupJob() {
  const running = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<Progress>();
  const [problem, setProblem] = useState<BackupProblem | 'failed'>();
  const cancel = () => running.current?.abort();
  useEffect(() => cancel, []);

  async function run(work: (onProgress: OnProgress) => Promise<unknown>): Promise<void> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    let shown: Progress | undefined;
    Keyboard.dismiss();
    setProblem(undefined);
    try {
      await work((phase, fraction) => {
        if (signal.aborted) throw new Error('Cancelled');
        // scrypt reports about 10,000 times.
        const percent = Math.floor(fraction * 100);
        if (phase !== shown?.phase || percent !== shown.percent) setProgress((shown = { phase, percent }));
      });
    } catch (error) {
      if (!signal.aborted) setProblem(error instanceof BackupError ? error.problem : 'failed');
    } finally {
      running.current = undefined;
      setProgress(undefined);
    }
  }

  return { run, cancel, progress, problem };
}
