import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Patient } from '@/data/schema';
import { toCalendarDate } from '@/domain/calendar';
import { ageOn } from '@/domain/patient';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles, TOUCH_TARGET } from '@/ui/theme';

export function usePatientSummary() {
  const { t } = useTranslation();
  return ({ birthYear, sex }: Pick<Patient, 'birthYear' | 'sex'>) =>
    t('common.patient.summary', {
      age: ageOn(toCalendarDate(new Date()), birthYear),
      sex: t(`inputs.sex.options.${sex}`),
    });
}

export function Strip({ children, end }: { children: ReactNode; end?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.strip]} testID="patient-strip">
      <Icon name="patient" size={18} />
      <View style={styles.text}>{children}</View>
      {end}
    </View>
  );
}

/** Pinned on every screen that writes to a patient, so that it is always plain whose record it is. */
export function PatientStrip({
  patient,
  end,
}: {
  patient: Pick<Patient, 'label' | 'birthYear' | 'sex'>;
  end?: ReactNode;
}) {
  const summary = usePatientSummary();
  return (
    <Strip end={end}>
      <Text variant="strong" style={layout.shrink}>
        {patient.label}
      </Text>
      <Text variant="caption">{summary(patient)}</Text>
    </Strip>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { minHeight: TOUCH_TARGET, paddingLeft: 14, paddingRight: 4, backgroundColor: colors.brandWash },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingVertical: 4,
  },
}));
