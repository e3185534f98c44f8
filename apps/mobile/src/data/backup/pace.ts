import type { BackupPhase, OnProgress } from '@/domain/backup';

/** React Native runs a timer on the next frame at the earliest, so shorter slices would mostly be waiting. */
export const SLICE_MS = 100;

/** Returns a function to await between frames. It reports progress, and lets the screen draw and hear Cancel. */
export function pace(phase: BackupPhase, onProgress: OnProgress) {
  let sliceStart = performance.now();
  return async (fraction: number) => {
    if (performance.now() - sliceStart > SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = performance.now();
    }
    onProgress(phase, fraction);
  };
}
