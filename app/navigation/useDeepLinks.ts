import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/app/context/RuntimeContext';
import { useSave } from '@/app/hooks/useSave';
import type { StackRoutes } from '@/app/screens/routes';
import { parseDeepLink } from '@/app/services/handsFree/links';
import { getLog, getSelectedLog } from '@/app/store/selectors';

import { isAtStackRoot } from './stack';

/** Follows invitations, and taps on a notification, a widget or a Live Activity. */
export function useDeepLinks(navigation: NavigationContainerRef<StackRoutes>): void {
  const { services, store } = useRuntime();
  const save = useSave();

  const selectBaby = useEffectEvent((babyId: string) => {
    const log = getLog(store.getState(), babyId);
    if (log && log !== getSelectedLog(store.getState())) {
      void save(() => store.actions.selectBaby(babyId));
    }
  });

  useEffect(() => {
    let linkedBabyId: string | null = null;

    // A form with unsaved input can refuse to close, and must not save to another baby.
    const selectLinkedBabyOnceClosed = (): void => {
      if (linkedBabyId === null || !isAtStackRoot(navigation)) return;
      selectBaby(linkedBabyId);
      linkedBabyId = null;
    };

    const openUrl = (url: string): void => {
      const link = parseDeepLink(url);
      if (link?.type === 'join') {
        navigation.navigate('JoinOrSignIn', { joinCode: link.joinCode });
      } else if (link?.type === 'home' && store.getState().logs.length > 0) {
        linkedBabyId = link.babyId;
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
        selectLinkedBabyOnceClosed();
      }
    };

    const unsubscribers = [
      navigation.addListener('state', selectLinkedBabyOnceClosed),
      services.deepLinks.subscribe(openUrl),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, services, store]);
}
