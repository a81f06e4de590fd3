import { useState, type ReactElement } from 'react';
import { Card } from './controls';
import { SAMPLES } from './samples';
import type { PhoneProps } from './usePhone';

export function RecordCard({
  phone,
  relaunch,
}: PhoneProps & { relaunch: () => void }): ReactElement {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState('');

  function replaceRecord(work: () => Promise<void>): void {
    setBusy(true);
    setProblem('');
    work()
      .then(relaunch)
      // The phone's errors come from the iframe, where `instanceof Error` does not reach.
      .catch((error: unknown) => setProblem((error as Error).message))
      .finally(() => setBusy(false));
  }

  const load = (read: () => unknown): void =>
    replaceRecord(async () => phone.installScenario(await read()));

  return (
    <Card title="Record">
      <p>Each of these replaces what is in the app now.</p>
      <fieldset className="buttons" disabled={busy}>
        {SAMPLES.map(({ label, read }) => (
          <button key={label} className="primary" onClick={() => load(read)}>
            {label}
          </button>
        ))}
        <label className="button">
          Scenario file…
          <input
            type="file"
            accept=".json"
            onChange={({ target }) => {
              const file = target.files?.[0];
              if (file) load(() => new Response(file).json());
              target.value = '';
            }}
          />
        </label>
        <button onClick={() => replaceRecord(() => phone.uninstall())}>Reinstall</button>
        <button onClick={() => replaceRecord(() => phone.eraseEverything())}>
          Reset everything
        </button>
      </fieldset>
      <p role="status">
        {busy ? 'Working…' : 'Only Reinstall keeps iCloud Drive and the Keychain.'}
      </p>
      {problem && <p role="alert">Nothing was changed. {problem}</p>}
    </Card>
  );
}
