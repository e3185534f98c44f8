import type { Tone } from '@gi/clinical';
import { useIsDark } from './theme';

/** Red, amber, green and grey mean clinical severity and nothing else, and always come with words. */
type Severity = Record<Tone, { bar: string; text: string; wash: string }>;

const LIGHT: Severity = {
  ok: { bar: '#22A855', text: '#14622F', wash: '#E0F6E7' },
  caution: { bar: '#E8940A', text: '#7D4A00', wash: '#FDF1D8' },
  danger: { bar: '#E03C3C', text: '#A31B1B', wash: '#FCE5E5' },
  neutral: { bar: '#8E9A95', text: '#4C5652', wash: '#ECEFEE' },
};

const DARK: Severity = {
  ok: { bar: '#34C46A', text: '#86E3A8', wash: '#14331F' },
  caution: { bar: '#F2A72B', text: '#F8CD7F', wash: '#382B10' },
  danger: { bar: '#F05B5B', text: '#FBA9A9', wash: '#3D1B1B' },
  neutral: { bar: '#7F8C86', text: '#BCC6C1', wash: '#252E2A' },
};

export function useSeverity(): Severity {
  return useIsDark() ? DARK : LIGHT;
}
