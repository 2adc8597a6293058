import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { parseText } from '../../../domain/input';
import type { TextFieldName } from '../../../domain/limits';
import type { Measurement, SessionDetail } from '../../../domain/model';
import { formatCount } from '../../../formatting/labels';
import type { RecordTexts } from '../../../services/records/RecordService';
import { Banner } from '../../components/Banner';
import { FormField } from '../../components/FormField';
import { SplitView } from '../../components/Stack';
import { FormDialog } from '../../dialogs/FormDialog';
import { useServices } from '../../hooks/useServices';

type EditRecordDialogProps = { detail: SessionDetail; measurement: Measurement; onClose: () => void };

export function EditRecordDialog({ detail, measurement, onClose }: EditRecordDialogProps): ReactNode {
  const { records } = useServices();
  const { site, meterNumber, notes } = detail.session;
  const form = useForm<RecordTexts>({
    mode: 'onChange',
    defaultValues: {
      site,
      meterNumber: meterNumber ?? '',
      notes,
      label: measurement.label ?? '',
      pointMeterNumber: measurement.meterNumber ?? '',
    },
  });

  const renderField = (name: keyof RecordTexts, textField: TextFieldName, label: string): ReactNode => (
    <FormField
      control={form.control}
      name={name}
      label={label}
      multiline={textField === 'notes'}
      autoCapitalize={textField === 'meterNumber' ? 'characters' : 'sentences'}
      parseValue={(text) => parseText(textField, text)}
    />
  );

  return (
    <FormDialog
      title="Edit record"
      maxWidth={960}
      form={form}
      onSave={(texts) => records.editRecord(measurement.id, texts)}
      onClose={onClose}
    >
      <SplitView
        startWeight={1.3}
        start={
          <>
            <Banner
              tone="info"
              title={`The whole test: changes ${formatCount(detail.measurements.length, 'record')}`}
            />
            {renderField('site', 'site', 'Site name')}
            {renderField('meterNumber', 'meterNumber', 'Meter number')}
            {renderField('notes', 'notes', 'Notes')}
          </>
        }
        end={
          <>
            <Banner tone="info" title="This point only" />
            {renderField('label', 'label', 'Point label')}
            {renderField('pointMeterNumber', 'meterNumber', 'Meter at this point')}
          </>
        }
      />
    </FormDialog>
  );
}
