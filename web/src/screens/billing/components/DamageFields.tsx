import { Radio, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { BillableJob } from '../../../../../src/api/schema';
import { FieldGrid, MoneyInput } from '../../../components';
import { useFormatters } from '../../../hooks';
import { needsDamageAmount, type DraftValues } from '../draftValues';
import { formatUnbilledWork } from '../labels';

interface Props {
  job: BillableJob;
  form: UseFormReturnType<DraftValues>;
}

export function DamageFields({ job, form }: Props): ReactNode {
  const { formatMoney } = useFormatters();
  const unbilledWork = formatUnbilledWork(job);

  return (
    <>
      <FieldGrid
        fields={[
          { label: 'Flagged damage', value: job.damageNote, isFullWidth: true },
          {
            label: 'Labor and parts',
            value:
              job.estimatedCents > 0
                ? `${unbilledWork} · about ${formatMoney(job.estimatedCents)}`
                : unbilledWork,
            isFullWidth: true,
          },
        ]}
      />
      <Radio.Group
        label="What does the customer pay for the damage?"
        {...form.getInputProps('damageDecision')}
      >
        <Stack gap="xs" my="xs">
          <Radio value="repair_only" label="The labor and parts" />
          <Radio value="amount_only" label="An amount instead of labor and parts" />
          <Radio value="repair_and_amount" label="An amount on top of labor and parts" />
          <Radio
            value="waived"
            label="Nothing: waive the damage"
            description="The draft still lists the labor and parts, without the damage photos."
          />
        </Stack>
      </Radio.Group>
      {needsDamageAmount(form.values.damageDecision) && (
        <MoneyInput
          label="Damage amount"
          required
          min={0.01}
          max={fieldLimits.DraftInvoicePayload.damageAmountCents.maximum / 100}
          {...form.getInputProps('damageAmountCents')}
        />
      )}
    </>
  );
}
