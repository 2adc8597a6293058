import { use, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { parseAllowedDrop, parseHoldMinutes, parseText } from '../../../domain/input';
import { PAPER_WIDTHS_MM, PRESSURE_UNITS, type PressureUnit } from '../../../domain/model';
import { formatTypedPressure } from '../../../domain/units';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/Checkbox';
import { FormField } from '../../components/FormField';
import { Panel } from '../../components/Panel';
import { RadioGroup } from '../../components/RadioGroup';
import { Screen } from '../../components/Screen';
import { Grid, SplitView } from '../../components/Stack';
import { useDialogs } from '../../dialogs/useDialogs';
import { ErrorHandlerContext } from '../../errors';
import { useServices } from '../../hooks/useServices';
import { useLayout } from '../../layout';
import type { ScreenProps } from '../../routes';
import { BackupPanel } from './BackupPanel';
import { PresetsPanel } from './PresetsPanel';

const UNIT_OPTIONS = PRESSURE_UNITS.map((unit) => ({ label: unit, value: unit }));
const PAPER_OPTIONS = PAPER_WIDTHS_MM.map((widthMm) => ({ label: `${widthMm} mm`, value: widthMm }));

/** Each valid change is stored at once. */
export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const settingsService = useServices().settings;
  const dialogs = useDialogs();
  const showError = use(ErrorHandlerContext);
  const { isCompact } = useLayout();
  const { unit, paperWidthMm, areAlertsMuted } = useStore(settingsService.store, (state) => state.settings);

  const parsers = {
    defaultHoldMinutes: parseHoldMinutes,
    defaultAllowedDropPa: (text: string) => parseAllowedDrop(text, unit),
    companyName: (text: string) => parseText('companyName', text),
    contactLine: (text: string) => parseText('contactLine', text),
    technicianName: (text: string) => parseText('technicianName', text),
  };
  type FieldName = keyof typeof parsers;

  function getStoredTexts(): Record<FieldName, string> {
    const { settings } = settingsService.store.getState();
    return {
      defaultHoldMinutes: String(settings.defaultHoldMinutes),
      defaultAllowedDropPa: formatTypedPressure(settings.defaultAllowedDropPa, settings.unit),
      companyName: settings.companyName,
      contactLine: settings.contactLine,
      technicianName: settings.technicianName,
    };
  }
  const form = useForm({ mode: 'onChange', defaultValues: getStoredTexts() });

  function renderField(name: FieldName, label: string, fieldUnit?: string): ReactNode {
    function storeText(text: string): void {
      const result = parsers[name](text);
      if (result.ok) settingsService.updateSettings({ [name]: result.value }).catch(showError);
    }
    return (
      <FormField
        control={form.control}
        name={name}
        label={label}
        unit={fieldUnit}
        parseValue={parsers[name]}
        onChangeText={storeText}
      />
    );
  }

  async function changeUnit(newUnit: PressureUnit): Promise<void> {
    await settingsService.updateSettings({ unit: newUnit });
    form.resetField('defaultAllowedDropPa', { defaultValue: getStoredTexts().defaultAllowedDropPa });
  }

  async function leaveScreen(): Promise<void> {
    const confirmation = {
      title: 'Leave Settings?',
      message: 'A marked field is not valid, so what you typed there will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Correct it',
    };
    if ((await form.trigger()) || (await dialogs.requestConfirmation(confirmation))) navigation.goBack();
  }

  return (
    <Screen
      title="Settings"
      status="Changes are saved as you make them"
      onBack={leaveScreen}
      primaryAction={{ label: 'Done', icon: 'check', onPress: leaveScreen }}
    >
      <SplitView
        start={
          <>
            <Panel title="Measuring">
              <RadioGroup label="Pressure unit" options={UNIT_OPTIONS} value={unit} onChange={changeUnit} />
              <Grid
                columnCount={isCompact ? 1 : 2}
                cells={[
                  renderField('defaultHoldMinutes', 'Default hold time', 'min'),
                  renderField('defaultAllowedDropPa', 'Default allowed drop', unit),
                ]}
              />
              <Checkbox
                isChecked={areAlertsMuted}
                onChange={(isChecked) => settingsService.updateSettings({ areAlertsMuted: isChecked })}
              >
                <AppText variant="control">Mute alerts (sound and vibration)</AppText>
              </Checkbox>
            </Panel>
            <BackupPanel onRestored={() => form.reset(getStoredTexts())} />
          </>
        }
        end={
          <>
            <Panel title="Slips and reports">
              <RadioGroup
                label="Printer paper width"
                options={PAPER_OPTIONS}
                value={paperWidthMm}
                onChange={(widthMm) => settingsService.updateSettings({ paperWidthMm: widthMm })}
              />
              {renderField('companyName', 'Company name')}
              {renderField('contactLine', 'Contact line')}
              {renderField('technicianName', 'Technician')}
              <AppText color="mutedText">
                All three are optional. They go on the tests that you start from now on.
              </AppText>
            </Panel>
            <PresetsPanel />
          </>
        }
      />
    </Screen>
  );
}
