import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { StandIns } from '@dev/stand-ins';

function scrollToSection(section: HTMLElement | null): void {
  section?.scrollIntoView({ block: 'nearest', behavior: 'smooth' });
}

export function ShareSection({ standIns }: { standIns: StandIns }): ReactElement | null {
  const sharedText = useStore(standIns.shareSheet.lastSharedText);
  if (sharedText === null) return null;

  return (
    <section key={sharedText} ref={scrollToSection}>
      <h2>Share sheet</h2>
      <pre>{sharedText}</pre>
    </section>
  );
}
