// Whether the phone currently has no connection.
import { useEffect, useState } from 'react';
import useServices from './useServices';

export default function useIsOffline() {
  const { network } = useServices();
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => network.subscribe(setIsOffline), [network]);
  return isOffline;
}
