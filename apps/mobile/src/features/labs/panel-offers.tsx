import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPanel } from '@/data/lab-panels';
import type { RecordKey } from '@/data/patients';
import type { LabPanel } from '@/data/schema';
import { useStoreQuery } from '@/data/workspace';
import { offersFor } from '@/domain/panel-offers';
import { ScoreStarts } from '@/features/patients/score-starts';
import { useFormat } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { FoldHeader } from '@/ui/foldable';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useJustSaved } from './just-saved';

function Offers({ panel, testID }: { panel: LabPanel; testID: string }) {
  return (
    <View style={styles.offers}>
      <ScoreStarts
        ids={offersFor(panel.values)}
        patientId={panel.patientId}
        panelId={panel.id}
        testID={testID}
      />
    </View>
  );
}

export function JustSavedOffers({ panelKey }: { panelKey: RecordKey }) {
  const { t } = useTranslation();
  const format = useFormat();
  const panel = useStoreQuery(['panel-offers', panelKey], (store) => getPanel(store, panelKey)).data;
  if (!panel || offersFor(panel.values).length === 0) return null;
  return (
    <Card divided testID="panel-offers">
      <View>
        <View style={[layout.row, styles.heading]}>
          <Icon name="check" size={18} />
          <Text variant="captionStrong" style={layout.fill}>
            {t('patients.labs.justSaved', { date: format.date(panel.date) })}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => useJustSaved.setState({ panel: undefined })}
            testID="close-offers"
          />
        </View>
        <Offers panel={panel} testID="offer" />
      </View>
    </Card>
  );
}

/** The same offers for any panel, however old. */
export function FoldedOffers({ panel }: { panel: LabPanel }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <FoldHeader
        title={t('patients.labs.offers')}
        open={open}
        onPress={() => setOpen(!open)}
        testID="score-from-panel"
      />
      {open && <Offers panel={panel} testID="from-panel" />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: 14 },
  offers: { paddingHorizontal: 14, paddingBottom: 12 },
});
