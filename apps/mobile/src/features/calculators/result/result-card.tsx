import { findCalculator, type Band, type Calculator, type Score } from '@gi/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copyText } from '@/device/clipboard';
import type { CalendarDate } from '@/domain/calendar';
import { ownOrSharedKeys } from '@/i18n/clinical-keys';
import type { ClinicalText } from '@/i18n/clinical-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Badge, Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { BandScale } from './band-scale';
import { stepLabel } from './condition-text';
import { copyLine } from './copy-line';

interface ValueProps {
  calculator: Calculator;
  value: number;
  /** Absent for a stored band that today's calculator no longer has. */
  band: Band | undefined;
  text: ClinicalText;
  testID?: string;
  children?: ReactNode;
}

/** The number, with its band in words. */
export function ResultValue({ calculator, value, band, text, testID, children }: ValueProps) {
  return (
    <View style={layout.wrap}>
      <Text variant="numberLarge" testID={testID}>
        {text.result(calculator, value)}
      </Text>
      <View style={[layout.shrink, layout.tight]}>
        {band && (
          <Badge
            tone={band.tone}
            text={text.bandName(calculator, band.id)}
            testID={testID && 'result-band'}
          />
        )}
        {children}
      </View>
    </View>
  );
}

interface Props {
  score: Score;
  asOf: CalendarDate;
  text: ClinicalText;
  valueTestID?: string;
  /** Opens the calculator that a warning points to. */
  onOpen?: (calculator: Calculator) => void;
}

export function ResultCard({ score, asOf, text, valueTestID, onOpen }: Props) {
  const { calculator, band, figures, warnings, inputs } = score;
  const { t } = text;

  async function copy() {
    const copied = await copyText(copyLine(score, asOf, text)).catch(() => false);
    toast(t(copied ? 'scoring.result.copied' : 'scoring.result.copyFailed'));
  }

  return (
    <Card tone={band.tone} testID="result-card">
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong">{text.name(calculator, band.id)}</Text>
          <ResultValue {...score} text={text} testID={valueTestID} />
        </View>
        <Button
          kind="secondary"
          icon="copy"
          label={t('scoring.result.copy')}
          onPress={copy}
          testID="copy-result"
        />
      </View>
      <Text>{text.own(calculator, `bands.${band.id}.meaning`)}</Text>
      <BandScale score={score} text={text} />
      {figures.map(({ step, value }) => (
        <View key={step.id} style={layout.row} testID={`figure-${step.id}`}>
          <Text style={layout.fill}>{stepLabel(calculator, step, text)}</Text>
          <Text variant="number">{text.format.number(value)}</Text>
        </View>
      ))}
      {/* The one answer that has a default, so the result says which was used. */}
      {inputs.dialysis !== undefined && (
        <Text variant="caption">{`${text.label('dialysis')}: ${text.answer('dialysis', inputs.dialysis)}`}</Text>
      )}
      {warnings.map(({ id, when, pointsTo = '' }) => {
        const other = findCalculator(pointsTo);
        return (
          <Notice
            key={id}
            {...(when && { tone: 'caution', icon: 'warning' })}
            text={text.lookUp(ownOrSharedKeys(calculator, 'warnings', id))}
            testID={`warning-${id}`}
          >
            {other && onOpen && (
              <Button
                label={t('scoring.result.open', { name: text.name(other) })}
                onPress={() => onOpen(other)}
                testID={`open-${other.id}`}
              />
            )}
          </Notice>
        );
      })}
    </Card>
  );
}
