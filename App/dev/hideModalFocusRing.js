/** The browser outlines the element that a modal focuses when it opens. A phone does not. */
export function hideModalFocusRing() {
  const style = document.createElement('style');
  style.textContent = '[aria-modal] div:focus:not([role]) { outline: none }';
  document.head.append(style);
}
