import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Simulator } from '../createSimulator';
import { CameraSection } from './CameraSection';
import { DataSection } from './DataSection';
import { GaugesSection } from './GaugesSection';
import { ReadBackPrompt, ReportPreview, SlipPreview } from './outputs';
import { TabletSection } from './TabletSection';

/** With `isHidden`, only the read-back prompt appears, because "Archive and delete" waits for it. */
export function SimulatorPanel({ simulator, isHidden }: { simulator: Simulator; isHidden: boolean }): ReactNode {
  const { store } = simulator;
  const isExpanded = useStore(store, (state) => state.isPanelExpanded);
  const isPrompting = useStore(store, (state) => state.readBackRequest !== null);
  if (isHidden && !isPrompting) return null;
  return (
    <aside className="simulator" aria-label="Simulator">
      <button
        className="simulator-toggle"
        aria-expanded={isExpanded}
        onClick={() => store.setState({ isPanelExpanded: !isExpanded })}
      >
        <span aria-hidden>{isExpanded ? '−' : '+'}</span> Simulator
      </button>
      <div className="simulator-content">
        <ReadBackPrompt store={store} />
        <SlipPreview store={store} />
        <ReportPreview store={store} />
        {isExpanded && (
          <div className="simulator-controls">
            <TabletSection store={store} />
            <GaugesSection simulator={simulator} />
            <CameraSection store={store} />
            <DataSection simulator={simulator} />
          </div>
        )}
      </div>
    </aside>
  );
}
