import { displayValue, type AnalyteCode } from '@gi/clinical';
import { useUnitSystem } from '@/data/settings';
import { useClinicalText } from '@/i18n/clinical-text';
import { Text } from '@/ui/text';

/** A stored value in the chosen units. The unit has another face, so that "95 10⁹/L" is not read as one number. */
export function LabValue({ code, value }: { code: AnalyteCode; value: number }) {
  const text = useClinicalText(useUnitSystem());
  return (
    <Text variant="number" testID={`value-${code}`}>
      {text.format.number(displayValue(code, value, text.system))}{' '}
      <Text variant="caption">{text.unit(code)}</Text>
    </Text>
  );
}
