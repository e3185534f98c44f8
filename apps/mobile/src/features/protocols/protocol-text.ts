import { useUnitSystem } from '@/data/settings';
import { useClinicalText } from '@/i18n/clinical-text';

export function useProtocolText() {
  const { t, format, lookUp } = useClinicalText(useUnitSystem());
  const own = (protocolId: string, path: string) => lookUp(`protocols.library.${protocolId}.${path}`);
  return {
    t,
    format,
    /** A session from a later version of the app can name a protocol that is not bundled here. */
    title: (protocolId: string) => own(protocolId, 'title') || protocolId,
    scope: (protocolId: string) => own(protocolId, 'scope'),
    step: (protocolId: string, stepId: string) => own(protocolId, `steps.${stepId}`),
  };
}
