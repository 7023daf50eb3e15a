import { addEventListener, getInitialURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

/** The URLs that open the app: from a message, a widget, a Live Activity or a notification. */
export interface DeepLinks {
  /**
   * Calls `listener` with the URL that launched the app, if any, and with each later one. Returns
   * the function that unsubscribes.
   */
  subscribe(listener: (url: string) => void): () => void;
}

export const phoneDeepLinks: DeepLinks = {
  subscribe(listener) {
    const handleNotificationTap = (response: NotificationResponse | null): void => {
      const url = response?.notification.request.content.data?.url;
      if (typeof url !== 'string') return;
      // Android can recreate the activity in a running process, which would read this tap again.
      clearLastNotificationResponse();
      listener(url);
    };

    const subscriptions = [
      addEventListener('url', ({ url }) => listener(url)),
      addNotificationResponseReceivedListener(handleNotificationTap),
    ];
    void getInitialURL().then((url) => {
      if (url !== null) listener(url);
      handleNotificationTap(getLastNotificationResponse());
    });
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
