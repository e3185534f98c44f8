import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Encounter } from '@/data/schema';
import { excerpt } from '@/features/patients/excerpt';
import { ListCard } from '@/features/patients/list-card';
import { useFormat } from '@/i18n/format';
import { Row } from '@/ui/card';
import { Text } from '@/ui/text';

export function EncounterCard({ encounter }: { encounter: Encounter }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, patientId, type } = encounter;
  const note = excerpt(encounter.note);
  return (
    <ListCard>
      <Row
        icon={type === 'other' ? 'note' : type}
        title={`${format.date(encounter.date)} · ${t(`patients.encounters.types.${type}`)}`}
        onPress={() => router.navigate(`/patients/${patientId}/encounters/${id}`)}
        testID="encounter-row"
      >
        {note ? <Text>{note}</Text> : null}
      </Row>
    </ListCard>
  );
}
