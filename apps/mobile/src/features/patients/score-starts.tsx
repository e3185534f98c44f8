import { findScoreSet } from '@gi/clinical';
import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccess } from '@/data/billing/subscription';
import { useUnitSystem } from '@/data/settings';
import { catalogueEntries } from '@/features/calculators/catalogue-entries';
import { useLatestResults } from '@/features/trends/use-latest-results';
import { useClinicalText } from '@/i18n/clinical-text';
import { Button } from '@/ui/button';

interface Props {
  /** Of calculators and sets. Those that the patient has had go first, and those that need a subscription last. */
  ids: readonly string[];
  patientId: string;
  /** The panel to fill from. */
  panelId?: string;
  /** Each button's test id is this, a hyphen and its id. */
  testID: string;
}

/** A strip of buttons, each of which starts a score for the patient. It spans its parent from edge to edge. */
export function ScoreStarts({ ids, patientId, panelId, testID }: Props) {
  const text = useClinicalText(useUnitSystem());
  const catalogue = catalogueEntries(text, useAccess());
  const scored = useLatestResults(patientId).data?.map(({ calculator }) => calculator.id) ?? [];
  const isFamiliar = (id: string) =>
    (findScoreSet(id)?.calculators ?? [{ id }]).every((one) => scored.includes(one.id));
  const entries = [...new Set(ids)]
    .flatMap((id) => catalogue.filter((entry) => entry.id === id))
    .sort(
      (a, b) => Number(a.locked) - Number(b.locked) || Number(isFamiliar(b.id)) - Number(isFamiliar(a.id)),
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {entries.map(({ id, kind, name, locked }) => (
        <Button
          key={id}
          kind="secondary"
          icon={locked ? 'lock' : kind === 'sets' ? 'set' : 'add'}
          label={name}
          spokenLabel={locked ? text.t('patients.detail.locked', { name }) : undefined}
          onPress={() =>
            router.navigate({
              pathname: `/${kind}/${id}`,
              params: { patientId, ...(panelId && { panelId }) },
            })
          }
          testID={`${testID}-${id}`}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -14, flexGrow: 0 },
  content: { paddingHorizontal: 14, gap: 6 },
});
