import type { ReactElement } from 'react';

import { restartPreview } from '@dev/preview/restart';
import type { StandIns } from '@dev/stand-ins';

import { DeviceSection } from './DeviceSection';
import { GoogleSection } from './GoogleSection';
import { NotificationsSection } from './NotificationsSection';
import { ShareSection } from './ShareSection';

export function Panel({ standIns }: { standIns: StandIns }): ReactElement {
  return (
    <>
      <DeviceSection standIns={standIns} />
      <section>
        <h2>Data</h2>
        <div className="row">
          <button onClick={() => restartPreview('sampleData')}>Load sample data</button>
          <button onClick={() => restartPreview('freshInstall')}>Fresh install</button>
        </div>
      </section>
      <NotificationsSection standIns={standIns} />
      <GoogleSection standIns={standIns} />
      <ShareSection standIns={standIns} />
    </>
  );
}
