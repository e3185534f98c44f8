import { router } from 'expo-router';
import { listSessions } from '@/data/sessions';
import { useStoreQuery } from '@/data/workspace';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { Badge } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Unavailable } from '@/ui/states';
import { SectionLabel, Text } from '@/ui/text';
import { ProtocolList } from './protocol-parts';
import { useProtocolText } from './protocol-text';
import { useStartSession } from './use-start-session';

export function PatientSessions({ patientId }: { patientId: string }) {
  const { t, format, title } = useProtocolText();
  const query = useStoreQuery(['sessions', patientId], (store) => listSessions(store, patientId));
  const session = useStartSession();
  return (
    <>
      <SectionLabel>{t('protocols.session.list')}</SectionLabel>
      {!query.data && <Unavailable query={query} />}
      {query.data?.length === 0 && <Text variant="caption">{t('protocols.session.none')}</Text>}
      {query.data?.map(({ id, protocolId, startedAt, closedAt }) => (
        <Card key={id} divided>
          <Row
            icon="protocol"
            title={title(protocolId)}
            detail={t('protocols.session.started', { time: format.instant(startedAt) })}
            onPress={() => router.navigate(`/sessions/${id}`)}
            testID="session-row"
          >
            <Badge text={t(closedAt ? 'protocols.session.closed' : 'protocols.session.open')} />
          </Row>
        </Card>
      ))}
      <Button
        kind="secondary"
        icon="add"
        label={t('protocols.session.add')}
        onPress={session.ask}
        testID="session-add"
      />
      {session.asking && (
        <Sheet title={t('protocols.session.choose')} onClose={session.dismiss}>
          <ProtocolList onPick={(protocol) => session.start(protocol, patientId)} />
        </Sheet>
      )}
    </>
  );
}
