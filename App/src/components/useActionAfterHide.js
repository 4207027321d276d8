import { useRef } from 'react';

/**
 * Defers an action until its modal has closed, because iOS cannot present a modal while another is
 * being dismissed. `closeThen(action)` calls `onClose`; pass `runPendingAction` as `onHidden`.
 */
export function useActionAfterHide(onClose) {
  const pendingAction = useRef(null);

  function closeThen(action) {
    pendingAction.current = action;
    onClose();
  }

  function runPendingAction() {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.();
  }

  return { closeThen, runPendingAction };
}
