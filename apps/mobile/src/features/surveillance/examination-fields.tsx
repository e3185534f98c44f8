import { MAX_POLYPS } from '@gi/clinical/surveillance';
import { useState } from 'react';
import { Controller, useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/error-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChoiceField } from '@/ui/choices';
import { confirm } from '@/ui/confirm';
import { DateField } from '@/ui/date-field';
import { toast } from '@/ui/toast';
import { BLANK_POLYP, type ExaminationDraft, type PolypDraft } from './examination-form';
import { PolypCard } from './polyp-card';

const QUESTIONS = ['prepAdequate', 'complete', 'polypsFound'] as const;

export function ExaminationFields({ form }: { form: UseFormReturn<ExaminationDraft> }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { control, getValues, setValue } = form;
  const polyps = useFieldArray({ control, name: 'polyps' });
  const [openIndex, setOpenIndex] = useState<number>();

  function insert(index: number, polyp: PolypDraft, { open }: { open: boolean }) {
    if (polyps.fields.length >= MAX_POLYPS) return toast(t('errors.too-many-polyps'));
    polyps.insert(index, { ...polyp }, { shouldFocus: false });
    setOpenIndex(open ? index : undefined);
  }

  const add = () => insert(polyps.fields.length, BLANK_POLYP, { open: true });

  function remove(index: number) {
    polyps.remove(index);
    setOpenIndex(undefined);
    // Removing the last row is not a statement that the colon was clear.
    if (getValues('polyps').length === 0) setValue('polypsFound', null, { shouldDirty: true });
  }

  async function answerPolypsFound(found: boolean) {
    const entered = getValues('polyps');
    if (found && entered.length === 0) add();
    if (!found && entered.some(({ sizeMm, histology }) => sizeMm !== '' || histology !== null)) {
      const confirmed = await confirm({
        title: t('surveillance.polyp.removeAllTitle'),
        message: t('surveillance.polyp.removeAllMessage'),
        confirm: t('common.delete'),
        destructive: true,
      });
      if (!confirmed) return;
    }
    if (!found) polyps.remove();
    setValue('polypsFound', found, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Card>
        <Controller
          control={control}
          name="procedureDate"
          render={({ field, fieldState }) => (
            <DateField
              label={t('surveillance.procedureDate')}
              value={field.value}
              onChange={field.onChange}
              error={errorText(fieldState.error?.message)}
              testID="procedure-date"
            />
          )}
        />
        {QUESTIONS.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <ChoiceField
                label={t(`surveillance.questions.${name}.label`)}
                hint={t(`surveillance.questions.${name}.hint`)}
                options={[true, false].map((value) => ({
                  value,
                  label: t(value ? 'common.yes' : 'common.no'),
                }))}
                value={field.value}
                onChange={name === 'polypsFound' ? answerPolypsFound : field.onChange}
                error={errorText(fieldState.error?.message)}
                testID={`input-${name}`}
              />
            )}
          />
        ))}
      </Card>
      {polyps.fields.map(({ id }, index) => (
        <PolypCard
          key={id}
          control={control}
          index={index}
          open={index === openIndex}
          onToggle={() => setOpenIndex(index === openIndex ? undefined : index)}
          onDuplicate={() => insert(index + 1, getValues(`polyps.${index}`), { open: false })}
          onRemove={() => remove(index)}
        />
      ))}
      {polyps.fields.length > 0 && (
        <Button
          kind="secondary"
          icon="add"
          label={t('surveillance.polyp.add')}
          onPress={add}
          testID="polyp-add"
        />
      )}
    </>
  );
}
