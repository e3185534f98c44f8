import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** Only for something that has been recorded. A phone without haptics stays silent. */
export function recordedHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
