import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { getGaugeSerial } from '../../../domain/gauge';
import type { PointDraft, SetupDraft } from '../../../domain/setupDraft';
import type { SetupValidation } from '../../../domain/setupValidation';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { LivePressure } from '../../components/LivePressure';
import { Panel } from '../../components/Panel';
import { SlotHeading } from '../../components/SlotHeading';
import { Column, Row } from '../../components/Stack';
import { LinkStatus, Status } from '../../components/Status';
import { TextField } from '../../components/TextField';
import { useServices } from '../../hooks/useServices';
import { SPACING, TOUCH_SIZE, usePalette } from '../../theme';
import { MeterNumberField } from './MeterNumberField';

type PointRowProps = { slot: number; point: PointDraft; labelError?: string; meterNumberError?: string };

const PointRow = memo(function PointRow({ slot, point, labelError, meterNumberError }: PointRowProps): ReactNode {
  const { gauges, setup } = useServices();
  const palette = usePalette();
  const gauge = useStore(gauges.store, (state) => state.slots[slot - 1]?.gauge);
  const linkState = useStore(gauges.store, (state) => state.slots[slot - 1]?.linkState);
  const [isOpened, setIsOpened] = useState(false);
  if (!gauge || !linkState) return null;

  const serial = getGaugeSerial(gauge);
  const style = [styles.row, { borderColor: palette.divider }];
  if (linkState === 'lost' || linkState === 'connecting') {
    return (
      <Column style={style}>
        <SlotHeading slot={slot} title={serial} subtitle="Left out until it connects">
          <LinkStatus linkState={linkState} />
        </SlotHeading>
      </Column>
    );
  }

  const isExpanded = point.isSelected && (isOpened || labelError !== undefined || meterNumberError !== undefined);
  const pointTexts = [point.label, point.meterNumber].filter((text) => text.trim() !== '');
  return (
    <Column gap="small" role="group" aria-label={`Slot ${slot}`} style={style}>
      <Row>
        <Checkbox
          isChecked={point.isSelected}
          onChange={(isSelected) => setup.updatePoint(slot, { isSelected })}
          style={styles.checkbox}
        >
          <Column isFlexible>
            <SlotHeading slot={slot} title={serial} subtitle={<LivePressure slot={slot} variant="input" />} />
          </Column>
        </Checkbox>
        {point.isSelected && (
          <Button
            label={isExpanded ? 'Close' : 'Label'}
            icon={isExpanded ? 'chevron-up' : 'tag-outline'}
            onPress={() => setIsOpened(!isExpanded)}
          />
        )}
      </Row>
      {linkState === 'weak' && <LinkStatus linkState={linkState} />}
      {point.isSelected && !isExpanded && pointTexts.length > 0 && <Status icon="tag" label={pointTexts.join(' · ')} />}
      {isExpanded && (
        <>
          <TextField
            label={`Label of point ${slot}`}
            placeholder="For example: Flat 2, hot water"
            value={point.label}
            error={labelError}
            onChangeText={(label) => setup.updatePoint(slot, { label })}
          />
          <MeterNumberField
            slot={slot}
            placeholder="If it has its own"
            value={point.meterNumber}
            error={meterNumberError}
            onChangeText={(meterNumber) => setup.updatePoint(slot, { meterNumber })}
          />
        </>
      )}
    </Column>
  );
});

export function PointsPanel({ draft, validation }: { draft: SetupDraft; validation: SetupValidation }): ReactNode {
  const hasGauges = useStore(useServices().gauges.store, (state) => state.slots.some(Boolean));
  const { errors, pointErrors } = validation;
  return (
    <Panel title="Test points">
      {!hasGauges && <AppText color="mutedText">Each gauge that you add in Devices appears here.</AppText>}
      {hasGauges && errors.points !== undefined && <Status icon="alert-circle" color="danger" label={errors.points} />}
      {draft.points.map((point, slotIndex) => {
        const slot = slotIndex + 1;
        const { label, meterNumber } = pointErrors[slot] ?? {};
        return <PointRow key={slot} slot={slot} point={point} labelError={label} meterNumberError={meterNumber} />;
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE + SPACING.medium,
    justifyContent: 'center',
    paddingTop: SPACING.medium,
    borderTopWidth: 1,
  },
  checkbox: { flex: 1 },
});
