export const AUDIT_ACTIONS = ['start', 'check', 'uncheck', 'note', 'close'] as const;

/** A step as it read when its session began. */
export interface SessionStep {
  id: string;
  text: string;
}

/** The ticks are never stored: they are what the history, oldest first, comes to. */
export function tickedSteps(
  events: readonly { action: (typeof AUDIT_ACTIONS)[number]; stepId: string | null }[],
): Set<string> {
  const ticked = new Set<string>();
  for (const { action, stepId } of events) {
    if (stepId === null) continue;
    if (action === 'check') ticked.add(stepId);
    if (action === 'uncheck') ticked.delete(stepId);
  }
  return ticked;
}
