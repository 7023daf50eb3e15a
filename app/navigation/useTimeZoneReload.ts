import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/app/context/RuntimeContext';
import type { StackRoutes } from '@/app/screens/routes';

import { isAtStackRoot } from './stack';

/** Reloads the app after the phone's time zone has changed, but never over an open form. */
export function useTimeZoneReload(navigation: NavigationContainerRef<StackRoutes>): void {
  const { appLifecycle, timeZone } = useServices();

  useEffect(() => {
    const reloadIfChanged = (): void => {
      if (appLifecycle.isForeground() && isAtStackRoot(navigation) && timeZone.hasChanged()) {
        void timeZone.reloadApp();
      }
    };
    const unsubscribers = [
      appLifecycle.subscribe(reloadIfChanged),
      navigation.addListener('state', reloadIfChanged),
    ];
    // On Android, a widget update may have started JavaScript long before the app opens.
    reloadIfChanged();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [appLifecycle, navigation, timeZone]);
}
