import { CALCULATORS, SCORE_SETS } from '@gi/clinical';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Patient } from '@/data/schema';
import { ScoreSummary } from '@/features/trends/score-card';
import { useLatestResults } from '@/features/trends/use-latest-results';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Unavailable } from '@/ui/states';
import { SectionLabel, Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme';
import { excerpt } from './excerpt';
import { ScoreStarts } from './score-starts';

/** Enough for the largest set. */
const SHOWN_AT_FIRST = 5;
const USUAL_STARTS = [...SCORE_SETS, ...CALCULATORS.filter(({ tier }) => tier === 'free')].map(
  ({ id }) => id,
);

/** How the patient is and what has changed, and one tap to score them again. */
export function PatientOverview({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const query = useLatestResults(patient.id);
  const results = query.data ?? [];
  const notes = excerpt(patient.notes);

  return (
    <>
      {notes ? (
        <Card divided>
          <TouchableRipple
            role="button"
            onPress={() => router.navigate(`/patients/${patient.id}/edit`)}
            testID="patient-notes-excerpt"
          >
            <View style={[layout.row, styles.notes]}>
              <Icon name="note" size={18} />
              <Text style={layout.fill}>{notes}</Text>
            </View>
          </TouchableRipple>
        </Card>
      ) : null}
      {query.isError && <Unavailable query={query} />}
      {results.length > 0 && (
        <>
          <SectionLabel>{t('patients.detail.latest')}</SectionLabel>
          <Card divided>
            {results
              .slice(0, showsAll ? undefined : SHOWN_AT_FIRST)
              .map(({ calculator, latest, previous }) => (
                <ScoreSummary
                  key={calculator.id}
                  calculator={calculator}
                  score={latest}
                  previous={previous}
                  testID={`latest-${calculator.id}`}
                />
              ))}
            {results.length > SHOWN_AT_FIRST && (
              <Button
                kind="plain"
                icon={showsAll ? 'collapse' : 'expand'}
                label={t(showsAll ? 'patients.detail.showFewer' : 'patients.detail.showAll')}
                onPress={() => setShowsAll(!showsAll)}
                testID="show-all-latest"
              />
            )}
          </Card>
        </>
      )}
      <SectionLabel>{t('patients.detail.start')}</SectionLabel>
      <ScoreStarts
        ids={[...USUAL_STARTS, ...results.map(({ calculator }) => calculator.id)]}
        patientId={patient.id}
        testID="start"
      />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, paddingVertical: 8 },
});
