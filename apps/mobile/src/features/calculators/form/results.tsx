import type { Calculator, Tone } from '@gi/clinical';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Form } from '@/domain/scoring/form';
import { openPaywall } from '@/features/subscription/gate';
import { Card, Row } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { memoPressable } from '@/ui/memo-pressable';
import { Badge } from '@/ui/notice';
import { SectionLabel, Text } from '@/ui/text';
import { LockBadge } from '../lock-badge';
import { ResultCard } from '../result/result-card';
import { CalculatorReference } from '../result/working';
import { pendingText } from './pending-text';
import type { ScoreForm } from './use-score-form';

interface Props {
  scoreForm: ScoreForm;
  onOpen: (calculator: Calculator) => void;
}

type OutcomeProps = Props & Form['outcomes'][number];

export function FullResult({ calculator, outcome, scoreForm: { form, text }, onOpen }: OutcomeProps) {
  const score = outcome.status === 'scored' ? outcome : undefined;
  // The long working may follow a frame behind the keystroke. It never outlives its result.
  const worked = useDeferredValue(score);
  return (
    <>
      {score && <ResultCard score={score} asOf={form.asOf} text={text} onOpen={onOpen} />}
      <CalculatorReference calculator={calculator} score={score && worked} text={text} />
    </>
  );
}

interface SummaryProps {
  id: string;
  name: string;
  /** What it still needs, while there is no value. */
  pending: string;
  value?: string;
  bandName?: string;
  tone?: Tone;
  warning?: string;
  open: boolean;
  onPress: () => void;
}

/** Takes plain values, so that a keystroke redraws only the scores that it changes. */
const Summary = memoPressable(function Summary(props: SummaryProps) {
  const { id, name, pending, value, bandName, tone = 'neutral', warning, open, onPress } = props;
  return (
    <Card divided tone={tone}>
      <TouchableRipple role="button" aria-expanded={open} onPress={onPress} testID={`set-result-${id}`}>
        <Row title={name} detail={pending} end={<Icon name={open ? 'collapse' : 'expand'} size={18} />}>
          <View style={layout.wrap}>
            {value && <Text variant="numberLarge">{value}</Text>}
            {bandName && <Badge tone={tone} text={bandName} />}
            {warning && <Badge tone="caution" icon="warning" text={warning} />}
          </View>
        </Row>
      </TouchableRipple>
    </Card>
  );
});

function SetResult(props: OutcomeProps) {
  const { calculator, outcome, scoreForm } = props;
  const { form, text } = scoreForm;
  const [open, setOpen] = useState(false);
  const score = outcome.status === 'scored' ? outcome : undefined;
  return (
    <>
      <Summary
        id={calculator.id}
        name={text.name(calculator, score?.band.id)}
        pending={pendingText([props], form, text)}
        value={score && text.result(calculator, score.value)}
        bandName={score && text.bandName(calculator, score.band.id)}
        tone={score?.band.tone}
        warning={score?.warnings.some(({ when }) => when) ? text.t('scoring.form.hasWarning') : undefined}
        open={open}
        onPress={() => setOpen(!open)}
      />
      {open && <FullResult {...props} />}
    </>
  );
}

export function SetResults(props: Props) {
  const { form, locked, text } = props.scoreForm;
  return (
    <>
      <SectionLabel>{text.t('scoring.form.results')}</SectionLabel>
      {form.outcomes.map((each) => (
        <SetResult key={each.calculator.id} {...props} {...each} />
      ))}
      {locked.map((calculator) => (
        <Card key={calculator.id} divided>
          <Row
            title={text.name(calculator)}
            detail={text.own(calculator, 'purpose')}
            end={<LockBadge />}
            onPress={() => openPaywall('compute')}
            testID={`set-locked-${calculator.id}`}
          />
        </Card>
      ))}
    </>
  );
}
