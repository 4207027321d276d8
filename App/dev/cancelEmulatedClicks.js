/**
 * A browser sends a click after `touchend`. When a tap on the 3D view has just opened a sheet, that
 * click lands on the sheet's mask and closes it. Phones send no such click.
 */
export function cancelEmulatedClicks() {
  document.addEventListener(
    'touchend',
    (event) => {
      const isControl = event.target.closest('[tabindex], button, input, textarea');
      if (!isControl && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
