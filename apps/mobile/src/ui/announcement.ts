import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Long enough that a number is announced once it is typed, and not at each digit. */
const ANNOUNCE_AFTER_MS = 800;

/** Goes with `aria-live`, which Android and browsers announce by themselves and iOS does not. */
export function useIosAnnouncement(announcement: string | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !announcement) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(announcement),
      ANNOUNCE_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [announcement]);
}
