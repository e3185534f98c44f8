import type { Timepoint } from '@gi/clinical';
import { useState } from 'react';
import { View } from 'react-native';
import { latestPanels, panelsHolding } from '@/data/prefill-panels';
import { useStoreQuery } from '@/data/workspace';
import { withFills, type Fill } from '@/domain/scoring/draft';
import { fillsFrom, latestFillMap, offerLatest, suitsTimepoint, withPanel } from '@/domain/scoring/prefill';
import type { ClinicalText } from '@/i18n/clinical-text';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Unavailable } from '@/ui/states';
import { Text } from '@/ui/text';
import type { ScoreForm } from './use-score-form';

interface Props {
  scoreForm: ScoreForm;
  patientId: string;
}

const fillText = ({ value, source }: Fill, text: ClinicalText) =>
  `${text.label(source.analyte)} ${text.answer(source.analyte, value)}`;

/** Labs are the latest as of the clinical date, where the user has fixed one. */
const referenceDate = ({ draft, today, form }: ScoreForm) =>
  draft.asOf === undefined || form.saveProblem?.startsWith('date') ? today : draft.asOf;

function LatestLabs({ scoreForm, patientId }: Props) {
  const { calculators, draft, setDraft, text } = scoreForm;
  const [asked, setAsked] = useState<'filled' | 'unfilled'>();
  const on = referenceDate(scoreForm);
  const analytes = Object.values(latestFillMap(calculators));
  const panels = useStoreQuery(['latest-panels', patientId, analytes, on], (store) =>
    latestPanels(store, patientId, analytes, on),
  );
  if (analytes.length === 0) return null;
  if (panels.isError) return <Unavailable query={panels} />;

  const { fresh, older } = offerLatest(draft, calculators, panels.data ?? [], on);
  const fill = (fills: Fill[]) => {
    setDraft((current) => withFills(current, fills));
    setAsked(fills.length > 0 ? 'filled' : 'unfilled');
  };
  return (
    <>
      <Button
        kind="secondary"
        icon="lab"
        label={text.t('scoring.prefill.latest')}
        onPress={() => fill(fresh)}
        disabled={!panels.data}
        testID="prefill"
      />
      {asked === 'unfilled' && fresh.length + older.length === 0 && (
        <Notice text={text.t('scoring.prefill.nothing')} testID="prefill-nothing" />
      )}
      {asked && older.length > 0 && (
        <Notice icon="calendar" text={text.t('scoring.prefill.older')}>
          {older.map((each) => (
            <View key={each.code} style={layout.wrap}>
              <Text style={layout.shrink}>{fillText(each, text)}</Text>
              <Text variant="captionStrong">{text.format.date(each.source.date)}</Text>
            </View>
          ))}
          <Button
            label={text.t('scoring.prefill.fillOlder')}
            onPress={() => fill(older)}
            testID="prefill-older"
          />
        </Notice>
      )}
    </>
  );
}

function PanelChoices({
  scoreForm,
  patientId,
  timepoint,
  onChosen,
}: Props & { timepoint: Timepoint; onChosen: () => void }) {
  const { calculators, draft, setDraft, text } = scoreForm;
  const on = referenceDate(scoreForm);
  const analytes = Object.values(timepoint.fills);
  const panels = useStoreQuery(['panels-holding', patientId, analytes, on], (store) =>
    panelsHolding(store, patientId, analytes, on),
  );
  if (!panels.data) return <Unavailable query={panels} />;

  const timepoints = calculators.flatMap((calculator) => calculator.timepoints ?? []);
  const suitable = panels.data.filter((panel) => suitsTimepoint(panel, timepoint, timepoints, draft));
  if (suitable.length === 0) return <Notice text={text.t('scoring.prefill.noPanel')} />;
  return (
    <Card divided>
      {suitable.map((panel) => (
        <Row
          key={panel.id}
          title={text.format.dated(panel)}
          detail={fillsFrom([panel], timepoint.fills)
            .map((each) => fillText(each, text))
            .join(' · ')}
          onPress={() => {
            setDraft((current) => withPanel(current, panel, timepoint.fills));
            onChosen();
          }}
          testID="panel-choice"
        />
      ))}
    </Card>
  );
}

function TimepointLabs({ label, ...props }: Props & { timepoint: Timepoint; label: string }) {
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  return (
    <>
      <Button
        kind="secondary"
        icon="calendar"
        label={label}
        onPress={() => setChoosing(true)}
        testID={`prefill-${props.timepoint.id}`}
      />
      {choosing && (
        <Sheet title={label} onClose={close}>
          <PanelChoices {...props} onChosen={close} />
        </Sheet>
      )}
    </>
  );
}

export function PrefillOffer(props: Props) {
  const { calculators, text } = props.scoreForm;
  return (
    <>
      <LatestLabs {...props} />
      {calculators.flatMap((calculator) =>
        calculator.timepoints?.map((timepoint) => (
          <TimepointLabs
            key={timepoint.id}
            {...props}
            timepoint={timepoint}
            label={text.t('scoring.prefill.fromPanel', {
              timepoint: text.own(calculator, `timepoints.${timepoint.id}`),
            })}
          />
        )),
      )}
    </>
  );
}
