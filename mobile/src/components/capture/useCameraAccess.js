// Asks for the camera once, and notices when it is allowed in the system's settings.
import { useCameraPermissions } from 'expo-camera';
import useAppStateListener from '../../hooks/useAppStateListener';
import useServices from '../../hooks/useServices';

export default function useCameraAccess() {
  const { system } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  useAppStateListener('active', refreshPermission);

  return {
    isGranted: permission?.granted === true,
    isRefused: permission?.granted === false,
    canAskAgain: permission?.canAskAgain,
    requestAccess: permission?.canAskAgain ? requestPermission : system.openAppSettings,
  };
}
