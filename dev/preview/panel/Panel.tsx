import type { ReactElement } from 'react';

import { SAMPLE_SEEDS } from '@dev/sample-data';
import { applySeeds } from '@dev/sample-data/seed';
import type { StandIns } from '@dev/stand-ins';

import { DeviceSection } from './DeviceSection';
import { GoogleSection } from './GoogleSection';
import { NotificationsSection } from './NotificationsSection';
import { ShareSection } from './ShareSection';

export function Panel({ standIns }: { standIns: StandIns }): ReactElement {
  async function loadSampleData(): Promise<void> {
    await applySeeds(standIns, SAMPLE_SEEDS);
    location.reload();
  }

  function eraseData(): void {
    localStorage.clear();
    location.reload();
  }

  return (
    <>
      <DeviceSection standIns={standIns} />
      <section>
        <h2>Data</h2>
        <div className="row">
          <button onClick={() => void loadSampleData()}>Load sample data</button>
          <button onClick={eraseData}>Fresh install</button>
        </div>
      </section>
      <NotificationsSection standIns={standIns} />
      <GoogleSection standIns={standIns} />
      <ShareSection standIns={standIns} />
    </>
  );
}
