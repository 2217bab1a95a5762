/** Makes AppState report `active`, as it does when the user comes back from the system settings. */
export function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}
