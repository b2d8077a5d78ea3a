import {useId, useState, type ReactNode} from 'react';

import type {PreviewControls} from '../previewControls';

export interface SectionProps {
  /** Throws while the app is not running. */
  getControls(): PreviewControls;
}

interface CommandStatus {
  state: 'running' | 'done' | 'failed';
  message: string;
}

/** Runs a command and keeps the message that it returns or throws. */
export function useCommand() {
  const [status, setStatus] = useState<CommandStatus | null>(null);
  async function runCommand(command: () => Promise<string>) {
    setStatus({state: 'running', message: 'Working…'});
    try {
      setStatus({state: 'done', message: await command()});
    } catch (error) {
      setStatus({state: 'failed', message: (error as Error).message});
    }
  }
  return {status, isRunning: status?.state === 'running', runCommand};
}

export function Section({
  title,
  status,
  children,
}: {
  title: string;
  status?: CommandStatus | null;
  children: ReactNode;
}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      <p role="status" className={status?.state}>
        {status?.message}
      </p>
    </section>
  );
}

interface ChoiceGroupProps<Value extends string> {
  label: string;
  labelsByValue: Partial<Record<Value, string>>;
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceGroup<Value extends string>({label, labelsByValue, value, onChange}: ChoiceGroupProps<Value>) {
  const id = useId();
  return (
    <div role="radiogroup" aria-labelledby={id} className="field">
      <span id={id}>{label}</span>
      <div className="choices">
        {(Object.keys(labelsByValue) as Value[]).map(option => (
          <label key={option}>
            <input type="radio" name={id} checked={option === value} onChange={() => onChange(option)} />
            {labelsByValue[option]}
          </label>
        ))}
      </div>
    </div>
  );
}
