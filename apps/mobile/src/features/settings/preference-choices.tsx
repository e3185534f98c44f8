import { UNIT_SYSTEMS, unitOf, type UnitSystem } from '@gi/clinical';
import { useTranslation } from 'react-i18next';
import { firstSupportedLanguage, LANGUAGE_CODES, LANGUAGES, type Language } from '@/domain/languages';
import { Choices } from '@/ui/choices';
import { SectionLabel } from '@/ui/text';

export function exampleUnits(system: UnitSystem): string {
  return `${unitOf('bilirubin', system)}, ${unitOf('albumin', system)}, ${unitOf('sodium', system)}`;
}

export function UnitChoices({
  value,
  onChange,
}: {
  value: UnitSystem | null;
  onChange: (system: UnitSystem) => void;
}) {
  const { t } = useTranslation();
  const label = t('settings.units.title');
  const options = UNIT_SYSTEMS.map((system) => ({
    value: system,
    label: t(`settings.units.${system}`),
    detail: exampleUnits(system),
  }));
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Choices stacked label={label} options={options} value={value} onChange={onChange} testID="units" />
    </>
  );
}

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name }));

export function useLanguage(): Language {
  return firstSupportedLanguage([useTranslation().i18n.language]);
}

export function LanguageChoices({ onChange }: { onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  const label = t('settings.language');
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Choices
        label={label}
        options={LANGUAGE_OPTIONS}
        value={useLanguage()}
        onChange={onChange}
        testID="language"
      />
    </>
  );
}
