import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { LabPanel } from '@/data/schema';
import { useUnitSystem } from '@/data/settings';
import { listValues } from '@/domain/lab-panel';
import { offersFor } from '@/domain/panel-offers';
import { ListCard } from '@/features/patients/list-card';
import { useClinicalText } from '@/i18n/clinical-text';
import { Row } from '@/ui/card';
import { Text } from '@/ui/text';
import { LabValue } from './lab-value';
import { FoldedOffers } from './panel-offers';

export function PanelCard({ panel }: { panel: LabPanel }) {
  const text = useClinicalText(useUnitSystem());
  return (
    <ListCard>
      <Row
        title={text.format.dated(panel)}
        onPress={() => router.navigate(`/patients/${panel.patientId}/labs/${panel.id}`)}
        testID="panel-row"
      >
        <View style={styles.values}>
          {listValues(panel.values).map(({ code, value }) => (
            <View key={code} style={styles.value}>
              <Text variant="caption">{text.label(code)}</Text>
              <LabValue code={code} value={value} />
            </View>
          ))}
        </View>
      </Row>
      {offersFor(panel.values).length > 0 && <FoldedOffers key={panel.id} panel={panel} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, paddingTop: 4 },
  value: { minWidth: '50%', maxWidth: '100%', paddingRight: 8 },
});
