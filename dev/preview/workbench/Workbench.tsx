import { useLayoutEffect, useState, type ReactElement } from 'react';
import type { Remote } from '../remote';
import { ClockCard } from './ClockCard';
import { ConditionsCard } from './ConditionsCard';
import { FaultsCard } from './FaultsCard';
import { LockScreenCard } from './LockScreenCard';
import { RecordCard } from './RecordCard';
import { SystemOverlay } from './SystemOverlay';
import './phone.css';
import './panel.css';

/** A drawn phone that runs the app, and the panel that works it. */
export function Workbench(): ReactElement {
  const [phone, setPhone] = useState<Remote | null>(null);
  const [launches, setLaunches] = useState(0);
  const [relaunching, setRelaunching] = useState(false);

  useLayoutEffect(() => {
    window.beforeLaunch = () => {
      setPhone(window.frames[0]?.phone ?? null);
      setRelaunching(false);
    };
  }, []);

  function relaunch(): void {
    setRelaunching(true);
    setLaunches(count => count + 1);
  }

  return (
    <div className="workbench">
      <main className="phone">
        <iframe key={launches} title="Wagelight" src="/" />
        {phone && <SystemOverlay phone={phone} />}
      </main>
      <aside className="panel" aria-label="Simulated phone">
        <h1>Wagelight preview</h1>
        <p>The real app on a simulated iPhone. What you enter stays in this browser.</p>
        {phone && (
          <div className="cards" inert={relaunching}>
            <RecordCard phone={phone} relaunch={relaunch} />
            <ClockCard phone={phone} />
            <FaultsCard phone={phone} />
            <LockScreenCard phone={phone} />
            <ConditionsCard phone={phone} />
          </div>
        )}
      </aside>
    </div>
  );
}
