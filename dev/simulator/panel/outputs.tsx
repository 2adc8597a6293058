import { useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { chooseFile } from '../../browser/chooseFile';
import { SlipImage } from '../../slip/SlipImage';
import type { SimulatorStore } from '../simulatorStore';
import { Section } from './controls';

export function SlipPreview({ store }: { store: SimulatorStore }): ReactNode {
  const slips = useStore(store, (state) => state.slips);
  if (slips.length === 0) return null;
  const closeButton = <button onClick={() => store.setState({ slips: [] })}>Close preview</button>;
  return (
    <Section title="Slip preview" className="preview" action={closeButton}>
      <div className="slips" tabIndex={0}>
        {slips.map(({ jobNumber, jobBytes }) => (
          <figure key={jobNumber}>
            <figcaption>
              Slip {jobNumber}, {jobBytes.length} bytes
            </figcaption>
            <SlipImage jobBytes={jobBytes} />
          </figure>
        ))}
      </div>
    </Section>
  );
}

export function ReportPreview({ store }: { store: SimulatorStore }): ReactNode {
  const reportHtml = useStore(store, (state) => state.reportHtml);
  const frameRef = useRef<HTMLIFrameElement>(null);
  if (reportHtml === null) return null;
  const closeButton = <button onClick={() => store.setState({ reportHtml: null })}>Close preview</button>;
  return (
    <Section title="Report preview" className="preview" action={closeButton}>
      <p>A tablet saves a PDF file. The browser downloads the report as a web page and makes the PDF by printing.</p>
      <button onClick={() => frameRef.current?.contentWindow?.print()}>Print or save as PDF</button>
      <div className="report">
        <iframe ref={frameRef} title="Report" sandbox="allow-same-origin allow-modals" srcDoc={reportHtml} />
      </div>
    </Section>
  );
}

export function ReadBackPrompt({ store }: { store: SimulatorStore }): ReactNode {
  const request = useStore(store, (state) => state.readBackRequest);
  if (!request) return null;

  async function submitChosenFile(): Promise<void> {
    const file = await chooseFile();
    if (file) request?.submitFile(file);
  }

  return (
    <Section title="Check the download" className="prompt">
      <p role="status">
        When {request.fileName} has been downloaded, choose it here. The app reads it back before it deletes anything.
      </p>
      <div className="row">
        <button autoFocus onClick={submitChosenFile}>
          Choose downloaded file
        </button>
        <button onClick={() => request.submitFile(null)}>Keep the records</button>
      </div>
    </Section>
  );
}
