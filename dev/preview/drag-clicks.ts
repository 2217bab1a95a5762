const MAX_CLICK_DISTANCE = 16;

/** A browser ends a mouse drag with a click, whereas a phone ends a swipe without a tap. */
export function suppressClicksAfterDrags(): void {
  let start = { clientX: 0, clientY: 0 };

  window.addEventListener('pointerdown', (event) => (start = event), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY);
      if (isPointerClick && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
