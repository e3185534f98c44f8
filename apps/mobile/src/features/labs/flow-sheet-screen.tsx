import { displayValue, type AnalyteCode } from '@gi/clinical';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { listAnalytes, listPanels } from '@/data/lab-panels';
import type { LabPanel } from '@/data/schema';
import { useUnitSystem } from '@/data/settings';
import { currentStore, useStoreQuery } from '@/data/workspace';
import { PatientStrip } from '@/features/patients/patient-strip';
import { usePatient } from '@/features/patients/use-patient';
import { useClinicalText } from '@/i18n/clinical-text';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { UnavailableScreen } from '@/ui/states';
import { Text } from '@/ui/text';
import { themedStyles, TOUCH_TARGET, useColors } from '@/ui/theme';

const MARGINS = 52;
const LABEL_WIDTH = 104;
const COLUMN_WIDTH = 58;

/** Analytes against dates, as many dates at a time as fit, with the newest on the right. */
export function FlowSheetScreen() {
  const text = useClinicalText(useUnitSystem());
  const styles = useStyles();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    1,
    Math.floor((width - MARGINS - LABEL_WIDTH * fontScale) / (COLUMN_WIDTH * fontScale)),
  );
  const cell = { width: COLUMN_WIDTH * fontScale };
  const [offset, setOffset] = useState(0);

  const patient = usePatient(id);
  const analytes = useStoreQuery(['analytes', id], (store) => listAnalytes(store, id));
  const page = useQuery({
    queryKey: ['flow-sheet', id, offset, columns],
    // One more than is shown tells whether there are earlier ones.
    queryFn: () => listPanels(currentStore(), id, offset, columns + 1),
    placeholderData: keepPreviousData,
  });
  // The panels of this page can be deleted from a screen above it.
  if (offset > 0 && page.data?.length === 0 && !page.isPlaceholderData) setOffset(0);

  const title = text.t('patients.labs.flowSheet');
  if (!patient.data) return <UnavailableScreen title={title} query={patient} />;
  if (!analytes.data?.length) return <UnavailableScreen title={title} query={analytes} />;
  if (!page.data) return <UnavailableScreen title={title} query={page} />;

  const panels = page.data.slice(0, columns).reverse();
  const pinned = (
    <>
      <PatientStrip patient={patient.data} />
      <View style={styles.dates} testID="flow-dates">
        <View style={styles.pager}>
          <IconButton
            icon="previous"
            label={text.t('patients.trend.earlier')}
            disabled={page.data.length <= columns}
            onPress={() => setOffset(offset + columns)}
            testID="flow-earlier"
          />
          <IconButton
            icon="forward"
            label={text.t('patients.trend.later')}
            disabled={offset === 0}
            onPress={() => setOffset(Math.max(0, offset - columns))}
            testID="flow-later"
          />
        </View>
        {panels.map((panel) => (
          <Text key={panel.id} variant="captionStrong" style={[styles.cell, cell]}>
            {text.format.dated(panel)}
          </Text>
        ))}
      </View>
    </>
  );

  return (
    <Screen title={title} pinned={pinned}>
      <Card divided>
        {analytes.data.map((code) => (
          <AnalyteRow key={code} patientId={id} code={code} panels={panels} cell={cell} />
        ))}
      </Card>
      <Text variant="caption" style={layout.centred}>
        {text.t('patients.labs.flowHint')}
      </Text>
    </Screen>
  );
}

interface RowProps {
  patientId: string;
  code: AnalyteCode;
  panels: LabPanel[];
  cell: { width: number };
}

function AnalyteRow({ patientId, code, panels, cell }: RowProps) {
  const text = useClinicalText(useUnitSystem());
  const styles = useStyles();
  const colors = useColors();
  // A screen reader cannot look up at the dates, so each value comes with its own.
  const spoken = panels.map((panel) => {
    const value = panel.values[code];
    return text.t('patients.labs.cell', {
      date: text.format.dated(panel),
      value: value === undefined ? text.t('patients.labs.notMeasured') : text.answer(code, value),
    });
  });
  return (
    <TouchableRipple
      role="button"
      aria-label={[text.label(code), ...spoken].join('. ')}
      onPress={() => router.navigate(`/patients/${patientId}/flow-sheet/${code}`)}
      testID={`flow-${code}`}
    >
      <View style={styles.row}>
        <View style={layout.fill}>
          <Text variant="captionStrong" color={colors.brand}>
            {text.label(code)}
          </Text>
          {text.unit(code) ? <Text variant="caption">{text.unit(code)}</Text> : null}
        </View>
        {panels.map(({ id, values: { [code]: value } }) => (
          <Text
            key={id}
            variant="numberSmall"
            color={value === undefined ? colors.muted : undefined}
            style={[styles.cell, cell]}
          >
            {value === undefined ? '–' : text.format.number(displayValue(code, value, text.system))}
          </Text>
        ))}
      </View>
    </TouchableRipple>
  );
}

const useStyles = themedStyles((colors) => ({
  dates: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 26,
    paddingVertical: 4,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  pager: { flex: 1, flexDirection: 'row' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 5,
  },
  cell: { textAlign: 'right', paddingLeft: 2 },
}));
