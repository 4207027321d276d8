import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';

/**
 * Asks the device for its longitude on `request()`, and passes it to `onLongitude` unless the
 * request was cancelled. `status` is null, 'locating', 'disabled' or the service's error code.
 */
export function useDeviceLocation(onLongitude) {
  const { location } = useServices();
  const isEnabled = useSelector((state) => state.settings.isLocationEnabled);
  const [status, setStatus] = useState(null);
  const activeRequest = useRef(null);

  function cancel() {
    activeRequest.current = null;
    setStatus(null);
  }

  async function request() {
    const pendingPosition = location.getPosition().catch(() => ({ errorCode: 'unavailable' }));
    activeRequest.current = pendingPosition;
    setStatus('locating');
    const { longitude, errorCode } = await pendingPosition;
    if (activeRequest.current !== pendingPosition) return;
    setStatus(errorCode ?? null);
    if (!errorCode) onLongitude(longitude);
  }

  // Switching location off, or leaving, drops the request in progress.
  useEffect(() => cancel, [isEnabled]);

  return { status: isEnabled ? status : 'disabled', request, cancel };
}
