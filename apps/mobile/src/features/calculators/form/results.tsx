import type { Calculator } from '@gi/clinical';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Form } from '@/domain/scoring/form';
import { openPaywall } from '@/features/subscription/gate';
import { Card, Row } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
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

function SetResult(props: OutcomeProps) {
  const { calculator, outcome, scoreForm } = props;
  const { form, text } = scoreForm;
  const [open, setOpen] = useState(false);
  const score = outcome.status === 'scored' ? outcome : undefined;
  return (
    <>
      <Card divided tone={score?.band.tone ?? 'neutral'}>
        <TouchableRipple
          role="button"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          testID={`set-result-${calculator.id}`}
        >
          <Row
            title={text.name(calculator, score?.band.id)}
            detail={pendingText([props], form, text)}
            end={
              <>
                {score && <Text variant="numberLarge">{text.result(calculator, score.value)}</Text>}
                <Icon name={open ? 'collapse' : 'expand'} size={18} />
              </>
            }
          >
            {score && (
              <View style={layout.wrap}>
                <Badge tone={score.band.tone} text={text.bandName(calculator, score.band.id)} />
                {score.warnings.some(({ when }) => when) && (
                  <Badge tone="caution" icon="warning" text={text.t('scoring.form.hasWarning')} />
                )}
              </View>
            )}
          </Row>
        </TouchableRipple>
      </Card>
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
