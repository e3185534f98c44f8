import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TABLE_NAMES, type Counts } from '@/data/backup/tables';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { RADIUS, themedStyles } from '@/ui/theme';
import type { Progress } from './use-backup-job';

export function PassphraseField(props: ComponentProps<typeof TextField>) {
  return <TextField {...props} secureTextEntry autoCapitalize="none" />;
}

export function JobProgress({ progress, onCancel }: { progress: Progress; onCancel: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const phase = t(`privacy.progress.${progress.phase}`);
  return (
    <>
      <Text variant="strong">{phase}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={phase}
        aria-valuenow={progress.percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${progress.percent}%` }]} />
      </View>
      <Text variant="caption">{t('privacy.progress.keepOpen')}</Text>
      <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} testID="backup-cancel" />
    </>
  );
}

/** The records of a backup, beside those on the device if they are given. */
export function CountTable({ backup, device }: { backup: Counts; device?: Counts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const columns = [
    { id: 'backup' as const, counts: backup },
    ...(device ? [{ id: 'device' as const, counts: device }] : []),
  ];
  return (
    <Card>
      <View style={layout.row} aria-hidden>
        <View style={styles.name} />
        {columns.map(({ id }) => (
          <Text key={id} variant="captionStrong" style={styles.count}>
            {t(`privacy.counts.${id}`)}
          </Text>
        ))}
      </View>
      {TABLE_NAMES.map((table) => (
        <View key={table} style={layout.row}>
          <Text style={styles.name}>{t(`privacy.tables.${table}`)}</Text>
          {columns.map(({ id, counts }) => (
            <Text
              key={id}
              variant="number"
              accessibilityLabel={`${t(`privacy.counts.${id}`)}, ${counts[table]}`}
              style={styles.count}
              testID={`count-${id}-${table}`}
            >
              {counts[table]}
            </Text>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.control, backgroundColor: colors.line, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: colors.brand },
  name: { flex: 2 },
  count: { flex: 1, textAlign: 'right' },
}));
