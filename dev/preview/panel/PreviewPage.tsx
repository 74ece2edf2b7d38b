import { useState } from 'react';
import type { PreviewControls } from '../PreviewControls';
import { ControlPanel } from './ControlPanel';

/** The app has its own page in an iframe, so that its window has the size of a phone. */
export function PreviewPage() {
  const [controls, setControls] = useState<PreviewControls>();
  return (
    <main>
      <div className="phone">
        <iframe
          title="Northstep"
          src="app.html"
          onLoad={event => setControls(event.currentTarget.contentWindow?.preview)}
        />
      </div>
      <aside>
        <header>
          <h1>Northstep</h1>
          <p>Browser preview with a simulated phone</p>
        </header>
        {controls && <ControlPanel controls={controls} />}
      </aside>
    </main>
  );
}
