import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Badge } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TrendPlot, type TrendPoint, type TrendSeries } from './trend-plot';

/** A score or an analyte over time. A tap picks a value, and the arrows reach those too close to tap. */
export function TrendChart({ name, unit = '', ...series }: TrendSeries & { name: string; unit?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosenId, setChosenId] = useState<string>();
  const { points } = series;
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const selected = points.find(({ id }) => id === chosenId) ?? last;
  const spoken = (point: TrendPoint | undefined) => `${point?.text} ${unit}`.trim();
  const byValue = [...points].sort((a, b) => a.value - b.value);
  const description = t(first === last ? 'patients.trend.single' : 'patients.trend.summary', {
    name,
    first: spoken(first),
    firstDate: format.date(first.date),
    last: spoken(last),
    lastDate: format.date(last.date),
    lowest: spoken(byValue[0]),
    highest: spoken(byValue.at(-1)),
    number: points.length,
  });

  function stepTo(point: TrendPoint) {
    setChosenId(point.id);
    AccessibilityInfo.announceForAccessibility(
      [spoken(point), point.band?.name, format.dated(point)].filter(Boolean).join(', '),
    );
  }

  const stepper = (direction: 'earlier' | 'later', point: TrendPoint | undefined) => (
    <IconButton
      icon={direction === 'earlier' ? 'previous' : 'forward'}
      label={t(`patients.trend.${direction}`)}
      disabled={!point}
      onPress={() => point && stepTo(point)}
      testID={`trend-${direction}`}
    />
  );
  const place = points.indexOf(selected);

  return (
    <Card style={styles.card}>
      <View style={styles.readout}>
        <View style={layout.fill} aria-live="polite" testID="trend-readout">
          <Text variant="caption">{`${name} · ${format.dated(selected)}`}</Text>
          <View style={[layout.wrap, styles.value]}>
            <Text variant="numberLarge" style={layout.shrink} testID="trend-value">
              {selected.text}
            </Text>
            {unit ? <Text variant="caption">{unit}</Text> : null}
            {selected.band && (
              <View style={layout.shrink}>
                <Badge text={selected.band.name} tone={selected.band.tone} />
              </View>
            )}
          </View>
        </View>
        {stepper('earlier', points[place - 1])}
        {stepper('later', points[place + 1])}
      </View>
      <TrendPlot {...series} selectedId={selected.id} onSelect={setChosenId} description={description} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10 },
  readout: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  value: { rowGap: 0 },
});
