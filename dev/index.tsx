import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '../src/app/App';
import { createFakeCameraPreview } from './camera/FakeCameraPreview';
import { createSimulator } from './simulator/createSimulator';
import { SimulatorPanel } from './simulator/panel/SimulatorPanel';
import './simulator/panel/simulator.css';

const simulator = createSimulator();
const CameraPreview = createFakeCameraPreview(simulator.store);
const isPanelHidden = new URLSearchParams(location.search).get('simulator') === 'hidden';
window.simulator = simulator;

function DevRoot(): ReactNode {
  return (
    <div className="dev-root">
      <link rel="icon" href="data:," />
      <div className="dev-app">
        <App services={simulator.services} CameraPreview={CameraPreview} />
      </div>
      <SimulatorPanel simulator={simulator} isHidden={isPanelHidden} />
    </div>
  );
}

registerRootComponent(DevRoot);
