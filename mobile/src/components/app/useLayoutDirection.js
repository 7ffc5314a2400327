// Keeps the native layout direction, which is read only at start, equal to `direction`.
import { useEffect, useEffectEvent } from 'react';
import useServices from '../../hooks/useServices';
import { ignoreFailure } from '../../lib/errors';

const RESTART_KEY = 'restartedForDirection';

async function restartOnMismatch({ secureStorage, system }, direction) {
  if (direction === system.getLayoutDirection()) return secureStorage.removeItem(RESTART_KEY);
  // Expo Go resets the direction at each start, so without this the restarts would never end.
  if (await secureStorage.getItem(RESTART_KEY)) return;
  await secureStorage.setItem(RESTART_KEY, direction);
  await system.restartApp();
}

/**
 * With `followsSystem`, the app can start in the wrong direction: on its first launch, or after the
 * system's language has changed. It then restarts once, before anything has been typed.
 */
export default function useLayoutDirection(direction, { followsSystem }) {
  const services = useServices();

  useEffect(() => {
    services.system.setLayoutDirection(direction);
  }, [direction, services]);

  const correctInitialDirection = useEffectEvent(() => {
    // After a failure, the direction is correct from the next start.
    if (followsSystem) ignoreFailure(restartOnMismatch(services, direction));
  });
  useEffect(() => {
    correctInitialDirection();
  }, []);
}
