function countDialogs(): number {
  return document.querySelectorAll('[role="dialog"]').length;
}

/**
 * A browser follows a touch with a click on whatever lies there by then, such as the backdrop of a
 * dialog that a canvas tap or a long press opened. A phone sends no such click. Gesture Handler
 * marks its views with `touch-action: none`; a button inside one still needs its click.
 */
export function suppressGhostClicks(): void {
  let initialDialogCount = 0;
  document.addEventListener('touchstart', () => (initialDialogCount = countDialogs()), true);
  document.addEventListener('touchend', (event) => {
    const isGestureView =
      event.target instanceof HTMLElement && event.target.style.touchAction === 'none';
    const hasOpenedDialog = countDialogs() > initialDialogCount;
    if ((isGestureView || hasOpenedDialog) && event.cancelable) event.preventDefault();
  });
}
