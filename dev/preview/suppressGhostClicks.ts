/**
 * A browser follows a tap with a click on whatever lies there by then, such as the backdrop of a
 * dialog that the tap opened. A phone sends no such click. Gesture Handler marks its views with
 * `touch-action: none`; a button inside one still needs its click.
 */
export function suppressGhostClicks(): void {
  document.addEventListener('touchend', (event) => {
    const isGestureView =
      event.target instanceof HTMLElement && event.target.style.touchAction === 'none';
    if (isGestureView && event.cancelable) event.preventDefault();
  });
}
