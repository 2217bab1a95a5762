import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '@/app/App';

import { suppressClicksAfterDrags } from './preview/drag-clicks';
import { registerFonts } from './preview/fonts';
import { Panel } from './preview/panel/Panel';
import { exemptPanelFromFocusTraps } from './preview/panel/panel-focus';
import { Phone } from './preview/Phone';
import { createPreviewStandIns } from './preview/preview-stand-ins';
import { consumeRestartMode } from './preview/restart';
import { SAMPLE_SEEDS } from './sample-data';
import { applySeeds } from './sample-data/seed';
import { createDeviceFetch } from './stand-ins/fetch';
import { FakeTimePicker } from './stand-ins/TimePicker';

function renderInto(elementId: string, content: ReactElement): void {
  const element = document.getElementById(elementId);
  if (element === null) throw new Error(`index.html has no element with id ${elementId}`);
  createRoot(element).render(content);
}

const restartMode = consumeRestartMode();
if (restartMode === 'freshInstall') localStorage.clear();
const standIns = createPreviewStandIns();
if (restartMode === 'sampleData') await applySeeds(standIns, SAMPLE_SEEDS);

window.standIns = standIns;
window.fetch = createDeviceFetch(standIns, window.fetch.bind(window));

registerFonts();
suppressClicksAfterDrags();
exemptPanelFromFocusTraps();

renderInto(
  'app',
  <Phone standIns={standIns}>
    <App services={{ ...standIns, TimePicker: FakeTimePicker }} />
  </Phone>,
);
// A Playwright script controls the stand-ins itself.
if (!window.launchOptions) renderInto('panel', <Panel standIns={standIns} />);
