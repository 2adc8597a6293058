import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { chooseImage } from '../../browser/images';
import { createCameraScene, drawMeterLabel } from '../../camera/cameraScene';
import type { SimulatorStore } from '../simulatorStore';
import { Section, TaskButton } from './controls';

const SLIDERS = [
  { name: 'zoom', label: 'Zoom', min: 1, max: 10, step: 0.1 },
  { name: 'centerX', label: 'Left to right', min: 0, max: 1, step: 0.01 },
  { name: 'centerY', label: 'Top to bottom', min: 0, max: 1, step: 0.01 },
] as const;

export function CameraSection({ store }: { store: SimulatorStore }): ReactNode {
  const scene = useStore(store, (state) => state.cameraScene);

  function showPicture(picture: ImageBitmap | null): void {
    if (picture) store.setState({ cameraScene: createCameraScene(picture) });
  }

  return (
    <Section title="Camera picture">
      <div className="row">
        <TaskButton label="Choose image" onRun={() => chooseImage().then(showPicture)} />
        <button onClick={() => showPicture(drawMeterLabel())}>Show meter label</button>
      </div>
      <div className="row">
        {SLIDERS.map(({ name, label, ...limits }) => (
          <label key={name} className="field">
            {label}
            <input
              {...limits}
              type="range"
              value={scene[name]}
              onChange={(event) => store.setState({ cameraScene: { ...scene, [name]: event.target.valueAsNumber } })}
            />
          </label>
        ))}
      </div>
      <p>Zoom and move a photo until its number fills the framing box.</p>
    </Section>
  );
}
