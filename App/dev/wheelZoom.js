const ZOOM_RATE_PER_PIXEL = 0.0015;

/** Lets a mouse wheel stand in for the pinch gesture in the preview. */
export function installWheelZoom(controller) {
  function handleWheel(event) {
    const sceneElement = event.target.closest('[data-testid="atlas-scene"]');
    if (!sceneElement) return;
    event.preventDefault();
    const { left, top } = sceneElement.getBoundingClientRect();
    controller.zoomBy(Math.exp(-event.deltaY * ZOOM_RATE_PER_PIXEL), {
      x: event.clientX - left,
      y: event.clientY - top,
    });
  }

  document.addEventListener('wheel', handleWheel, { passive: false });
}
