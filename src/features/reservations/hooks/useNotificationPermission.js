import { useEffect, useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext.jsx';
import { subscribeToForeground } from '../../../utils/subscribeToForeground.js';

/** Reads the permission again in the foreground, because the system settings can change it. */
export function useNotificationPermission() {
  const { scheduler, crashReporter } = useServices();
  const [permission, setPermission] = useState('undetermined');

  useEffect(() => {
    const readPermission = () =>
      scheduler.getPermission().then(setPermission, crashReporter.captureError);
    readPermission();
    return subscribeToForeground(readPermission);
  }, [scheduler, crashReporter]);

  function requestPermission() {
    if (permission === 'undetermined') {
      scheduler.requestPermission().then(setPermission, crashReporter.captureError);
    }
  }

  return { isDenied: permission === 'denied', requestPermission };
}
