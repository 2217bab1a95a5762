/** Keeps the panel usable while the app shows a modal, whose focus trap listens on the document. */
export function exemptPanelFromFocusTraps(): void {
  window.addEventListener(
    'focus',
    (event) => {
      if (event.target instanceof Element && event.target.closest('#panel')) event.stopPropagation();
    },
    { capture: true },
  );
}
