import { CALCULATORS, SCORE_SETS, type CalculatorGroup } from '@gi/clinical';
import type { Access } from '@/domain/entitlement';
import { isAllowed } from '@/domain/gating';
import type { Searchable } from '@/domain/scoring/catalogue-search';
import type { ClinicalText } from '@/i18n/clinical-text';

export interface CatalogueEntry extends Searchable {
  id: string;
  kind: 'calculators' | 'sets';
  group: CalculatorGroup | undefined;
  purpose: string;
  /** Nothing in it can be computed without a subscription. */
  locked: boolean;
}

export function catalogueEntries(text: ClinicalText, access: Access): CatalogueEntry[] {
  const calculators = CALCULATORS.map((calculator): CatalogueEntry => {
    const { id, group, tier } = calculator;
    const purpose = text.own(calculator, 'purpose');
    return {
      id,
      kind: 'calculators',
      group,
      name: text.name(calculator),
      purpose,
      // The id keeps the English name findable in every language.
      description: `${id} ${text.own(calculator, 'keywords')} ${purpose}`,
      locked: !isAllowed(access, { kind: 'compute', tier }),
    };
  });
  const sets = SCORE_SETS.map((set): CatalogueEntry => {
    const members = set.calculators.flatMap(({ id }) => calculators.filter((entry) => entry.id === id));
    const purpose = members.map(({ name }) => name).join(', ');
    return {
      id: set.id,
      kind: 'sets',
      group: members[0]?.group,
      name: text.lookUp(`clinical.sets.${set.id}`),
      purpose,
      description: purpose,
      locked: members.every(({ locked }) => locked),
    };
  });
  return [...calculators, ...sets];
}
