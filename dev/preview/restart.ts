const RESTART_MODE_KEY = 'udaya-restart-mode';

type RestartMode = 'sampleData' | 'freshInstall';

/** Reloads the page. The storage is changed at the next launch, because the running app could write over it. */
export function restartPreview(mode: RestartMode): void {
  sessionStorage.setItem(RESTART_MODE_KEY, mode);
  location.reload();
}

/** Returns the mode that this launch was requested with, once, or `null` for an ordinary launch. */
export function consumeRestartMode(): RestartMode | null {
  const mode = sessionStorage.getItem(RESTART_MODE_KEY) as RestartMode | null;
  sessionStorage.removeItem(RESTART_MODE_KEY);
  return mode;
}
