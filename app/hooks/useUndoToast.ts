import { useShowToast } from '@/app/context/ToastContext';

import { useSave } from './useSave';

/** Shows `message` with an Undo button that runs the store write `undo`. */
export function useUndoToast(): (message: string, undo: () => Promise<unknown>) => void {
  const showToast = useShowToast();
  const save = useSave();
  return (message, undo) =>
    showToast({ message, action: { label: 'Undo', onPress: () => void save(undo) } });
}
