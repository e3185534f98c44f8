import type { GuidelineColumn, Polyp } from '@gi/clinical/surveillance';
import { useUnitSystem } from '@/data/settings';
import { useClinicalText } from '@/i18n/clinical-text';

export function useSurveillanceText() {
  const { t, format, lookUp } = useClinicalText(useUnitSystem());
  return {
    t,
    format,
    outcome({ kind, minMonths: min, maxMonths: max }: GuidelineColumn): string {
      if (kind !== 'interval') return t(`surveillance.kinds.${kind}`);
      return lookUp(`surveillance.intervals.${min}-${max}`) || t('surveillance.monthRange', { min, max });
    },
    /** A rule or a note. One stored by a later version of the app has no text here, and shows as its id. */
    reason: (id: string) => lookUp(`surveillance.reasons.${id}`) || id,
    polyp: ({ sizeMm, histology, dysplasia, piecemeal }: Polyp) => ({
      title: t('surveillance.polyp.summary', {
        size: sizeMm,
        histology: t(`surveillance.histology.${histology}`),
      }),
      detail: [
        ...(dysplasia === 'none' ? [] : [t(`surveillance.dysplasiaFound.${dysplasia}`)]),
        t(`surveillance.resection.${piecemeal}`),
      ].join(' · '),
    }),
  };
}
