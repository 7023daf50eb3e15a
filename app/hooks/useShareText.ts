import { useServices } from '@/app/context/RuntimeContext';
import { useShowToast } from '@/app/context/ToastContext';

/** Opens the system's share sheet with `message`. A toast reports a failure. */
export function useShareText(): (message: string) => Promise<void> {
  const { textSharing } = useServices();
  const showToast = useShowToast();

  return (message) =>
    textSharing
      .shareText(message)
      .catch(() => showToast({ message: 'Sharing didn’t open. You can try again.' }));
}
