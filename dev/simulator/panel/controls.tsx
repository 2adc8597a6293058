import { useState, type ReactNode } from 'react';
import { AppError } from '../../../src/domain/AppError';

type SectionProps = { title: string; className?: string; action?: ReactNode; children: ReactNode };

export function Section({ title, className, action, children }: SectionProps): ReactNode {
  return (
    <section aria-label={title} className={className}>
      <div className="section-header">
        <h2>{title}</h2>
        {action}
      </div>
      {children}
    </section>
  );
}

type ToggleProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Toggle({ label, isChecked, onChange }: ToggleProps): ReactNode {
  return (
    <label className="toggle">
      <input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}

type NumberInputProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number | 'any';
  onCommit: (value: number) => void;
};

/** Commits on Enter or blur, so that typing "497" never sends 4 and 49 to a running test. */
export function NumberInput({ label, value, onCommit, ...limits }: NumberInputProps): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState('');

  function commitValue(input: HTMLInputElement): void {
    if (typedText === null) return;
    setErrorMessage(input.validationMessage);
    if (!input.validity.valid) return;
    onCommit(input.valueAsNumber);
    setTypedText(null);
  }

  // A focused field keeps its text, because a live update would clear the selection that the user is about to replace.
  const [focusedValue, setFocusedValue] = useState<number | null>(null);
  return (
    <div className="field">
      <label>
        {label}
        <input
          {...limits}
          type="number"
          required
          value={typedText ?? focusedValue ?? value}
          onFocus={() => setFocusedValue(value)}
          onInput={(event) => setTypedText(event.currentTarget.value)}
          onKeyDown={(event) => {
            if (event.key !== 'Enter') return;
            commitValue(event.currentTarget);
            setFocusedValue(null);
          }}
          onBlur={(event) => {
            commitValue(event.currentTarget);
            setFocusedValue(null);
          }}
        />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </div>
  );
}

/** Disabled while `onRun` is pending. Shows the text that it resolves to, or its error. */
export function TaskButton({ label, onRun }: { label: string; onRun: () => Promise<string | void> }): ReactNode {
  const [isPending, setIsPending] = useState(false);
  const [message, setMessage] = useState<{ role: 'status' | 'alert'; text: string } | null>(null);

  async function runTask(): Promise<void> {
    setIsPending(true);
    setMessage(null);
    try {
      const text = await onRun();
      if (text) setMessage({ role: 'status', text });
    } catch (error) {
      setMessage({ role: 'alert', text: error instanceof AppError ? error.userMessage : String(error) });
    }
    setIsPending(false);
  }

  return (
    <>
      <button disabled={isPending} onClick={runTask}>
        {label}
        {isPending && '…'}
      </button>
      {message && <p role={message.role}>{message.text}</p>}
    </>
  );
}
