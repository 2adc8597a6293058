import { FakeBluetoothRadio } from '../../../dev/fakes/FakeBluetoothRadio';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeGaugeSource } from '../../../dev/fakes/FakeGaugeSource';

async function connectFirstGauge() {
  const clock = new FakeClock();
  const source = new FakeGaugeSource({ clock, radio: new FakeBluetoothRadio() });
  const gauge = source.descriptors[0]!;
  const startedAtMs = clock.getMonotonicTimeMs();
  const readings: number[][] = [];
  source.subscribeToEvents((event) => {
    if (event.type === 'reading') readings.push([clock.getMonotonicTimeMs() - startedAtMs, event.pressurePa]);
  });
  await source.connectGauge(gauge);
  return { clock, source, gauge, readings };
}

test('a pipe keeps leaking while its gauge is silent, down to 0 Pa', async () => {
  const { clock, source, gauge, readings } = await connectFirstGauge();
  source.updateGauge(gauge.id, { pressurePa: 3_500, leakPaPerMinute: 60_000, isSilent: true });
  await clock.advanceTime(2_500);
  source.updateGauge(gauge.id, { isSilent: false });
  await clock.advanceTime(1_500);
  expect(readings).toEqual([
    [3_000, 500],
    [4_000, 0],
  ]);
});

test('a trace keeps its timing across a reconnect, and its last pressure then repeats', async () => {
  const { clock, source, gauge, readings } = await connectFirstGauge();
  const trace = [
    [0, 900],
    [100, 800],
    [6_500, 700],
  ] as const;
  source.playTrace(gauge.id, trace);
  await clock.advanceTime(3_000);
  await source.connectGauge(gauge);
  await clock.advanceTime(4_000);
  expect(readings).toEqual([...trace, [7_000, 700]]);
});
