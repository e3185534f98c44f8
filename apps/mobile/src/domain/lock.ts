export interface OwnerPrompt {
  message: string;
  cancel: string;
  /** The lock is being turned on, which in a browser makes the credential that later prompts ask for. */
  enrol: boolean;
}

/** In milliseconds. The user can set the wall clock, and the monotonic one may stop while the device sleeps. */
export interface Moment {
  wall: number;
  monotonic: number;
}

/** Allows for the small corrections that a phone makes to its own clock. */
const DRIFT_MS = 2000;

export function mustLock(left: Moment, returned: Moment, graceSec: number): boolean {
  const wall = returned.wall - left.wall;
  const monotonic = returned.monotonic - left.monotonic;
  const clockSetBack = wall < monotonic - DRIFT_MS;
  return clockSetBack || Math.max(wall, monotonic) > graceSec * 1000;
}
