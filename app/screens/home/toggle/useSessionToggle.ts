import { useServices } from '@/app/context/RuntimeContext';
import { useToastState } from '@/app/context/ToastContext';
import type { Baby, ClosedSession, SleepKind } from '@/app/domain/records';
import { useActions } from '@/app/hooks/useAppState';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useSave } from '@/app/hooks/useSave';
import { useUndoToast } from '@/app/hooks/useUndoToast';
import { formatShortName } from '@/app/text/formatShortName';
import { formatTime } from '@/app/text/formatTime';

interface SessionToggleActions {
  startSession(kind: SleepKind): Promise<void>;
  endSession(): Promise<void>;
}

interface SessionToggleHandlers {
  onEnded(session: ClosedSession): void;
  /** The session has been open too long to end now, so the user has to choose its end. */
  onEndTimeRequired(): void;
}

/** Start and End with their feedback. A retry after a failed write keeps the time of the tap. */
export function useSessionToggle(
  baby: Baby,
  { onEnded, onEndTimeRequired }: SessionToggleHandlers,
): SessionToggleActions {
  const { clock, haptics, screenReader } = useServices();
  const clockFormat = useClockFormat();
  const actions = useActions();
  const save = useSave();
  const showUndoToast = useUndoToast();
  const hideToast = useToastState((state) => state.hideToast);

  return {
    startSession(kind) {
      const at = clock.getNow();
      return save(async () => {
        const result = await actions.startSession({ babyId: baby.id, kind, source: 'tap', at });
        if (!result.ok) return;
        void haptics.playLightImpact();
        const message = `${formatShortName(baby.name)}’s ${kind} started at ${formatTime(at, clockFormat)}`;
        showUndoToast(message, () => actions.deleteSession(result.value));
      });
    },

    endSession() {
      const at = clock.getNow();
      return save(async () => {
        const result = await actions.endSession({ babyId: baby.id, at });
        if (result.ok) {
          void haptics.playLightImpact();
          hideToast();
          screenReader.announce(`Sleep ended at ${formatTime(at, clockFormat)}`);
          onEnded(result.value);
        } else if (result.error.code === 'tooLong') {
          onEndTimeRequired();
        }
      });
    },
  };
}
