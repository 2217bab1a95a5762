import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { toLocalDateTime } from '@/domain/time';
import type { NotificationPermission } from '@/platform';
import type { StandIns } from '@dev/stand-ins';

import { simulateForeground } from './simulate-foreground';

export function NotificationsSection({ standIns }: { standIns: StandIns }): ReactElement {
  const { clock, device, notifier } = standIns;
  const { permission, scheduled, delivered } = useStore(notifier.store);

  useEffect(() => clock.subscribe(() => notifier.fireDueNotifications(clock.getNow())), [clock, notifier]);

  function setPermission(nextPermission: NotificationPermission): void {
    notifier.setPermission(nextPermission);
    simulateForeground();
  }

  return (
    <section>
      <h2>Notifications</h2>
      <label>
        Permission
        <select value={permission} onChange={({ target }) => setPermission(target.value as NotificationPermission)}>
          <option value="undetermined">Not asked yet</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      {delivered.map(({ id, title, body }) => (
        <div key={id} className="row">
          <p>{`${title}\n${body}`}</p>
          <button onClick={() => notifier.tapNotification(id)}>Tap</button>
        </div>
      ))}
      {scheduled.map(({ id, title, fireAt }) => (
        <div key={id} className="row">
          <p>{`${title}\nDue ${toLocalDateTime(fireAt, device.getTimeZone()).replace('T', ' ')}`}</p>
          <button onClick={() => notifier.fireNotification(id)}>Fire</button>
        </div>
      ))}
      {scheduled.length === 0 && <p>No reminder is scheduled.</p>}
    </section>
  );
}
