import { createRoot } from 'react-dom/client';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no #root');
const root = createRoot(container);

// A wide window draws a phone and its panel. The phone's screen is this page again, in an iframe.
const wide = matchMedia('(min-width: 860px)');
wide.addEventListener('change', () => location.reload());

async function show(): Promise<void> {
  if (wide.matches) {
    const { Workbench } = await import('./preview/workbench/Workbench');
    root.render(<Workbench />);
  } else {
    document.body.classList.toggle('framed', window.frameElement !== null);
    const { launchApp } = await import('./preview/launchApp');
    await launchApp(root);
  }
}

void show();
