import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getGaugeSerial } from '../../../domain/gauge';
import { parseDate, parseFullScale, parseText, requireValue } from '../../../domain/input';
import type { Gauge } from '../../../domain/model';
import { formatTypedPressure } from '../../../domain/units';
import { FormField } from '../../components/FormField';
import { LivePressure } from '../../components/LivePressure';
import { SlotHeading } from '../../components/SlotHeading';
import { FormDialog } from '../../dialogs/FormDialog';
import { useServices } from '../../hooks/useServices';
import { useUnit } from '../../hooks/useUnit';

type GaugeDetailsDialogProps = { gauge: Gauge; slot: number; onClose: () => void };

export function GaugeDetailsDialog({ gauge, slot, onClose }: GaugeDetailsDialogProps): ReactNode {
  const { gauges } = useServices();
  const unit = useUnit();
  const defaultValues = {
    labelSerial: gauge.labelSerial ?? '',
    fullScale: formatTypedPressure(gauge.fullScalePa, unit),
    calibrationDueDate: gauge.calibrationDueDate ?? '',
  };
  const form = useForm({ mode: 'onSubmit', defaultValues });

  function saveDetails(texts: typeof defaultValues): Promise<void> {
    return gauges.updateGaugeDetails(gauge.id, {
      labelSerial: texts.labelSerial,
      fullScalePa: requireValue('fullScale', parseFullScale(texts.fullScale, unit)),
      calibrationDueDate: requireValue('calibrationDueDate', parseDate(texts.calibrationDueDate)),
    });
  }

  return (
    <FormDialog title="Gauge details" form={form} onSave={saveDetails} onClose={onClose}>
      <SlotHeading slot={slot} title={getGaugeSerial(gauge)} subtitle={gauge.modelName}>
        <LivePressure slot={slot} variant="title" />
      </SlotHeading>
      {!gauge.isSerialReported && (
        <FormField
          control={form.control}
          name="labelSerial"
          label="Serial"
          hint="This gauge reports none. Type the one on its label."
          autoCapitalize="characters"
          parseValue={(text) => parseText('labelSerial', text)}
        />
      )}
      <FormField
        control={form.control}
        name="fullScale"
        label="Full scale"
        unit={unit}
        hint="The highest target that this gauge may test."
        parseValue={(text) => parseFullScale(text, unit)}
      />
      <FormField
        control={form.control}
        name="calibrationDueDate"
        label="Calibration due"
        placeholder="YYYY-MM-DD"
        hint="Optional. It goes on the record, the slip and the report."
        keyboardType="numbers-and-punctuation"
        parseValue={parseDate}
      />
    </FormDialog>
  );
}
