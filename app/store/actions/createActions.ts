import type { ActionRunner } from '../ActionRunner';
import { bindActions, type BoundActions } from '../bindActions';
import { addBaby, removeBaby, updateBaby } from './babyActions';
import { createBackup, restoreBackup } from './backupActions';
import { acceptOpenSessionOverlap, dismissEndConflict, revertEndConflict } from './conflictActions';
import { addFeed, deleteFeed, restoreFeed, updateFeed } from './feedActions';
import { importRecords, undoImport } from './importActions';
import {
  addSession,
  deleteSession,
  mergeSessions,
  reopenSession,
  restoreSession,
  updateSession,
} from './sessionActions';
import { selectBaby, setHandoffNote, updateSettings } from './settingsActions';
import { endSession, startNap, startSession } from './timerActions';

const ACTIONS = {
  updateSettings,
  selectBaby,
  setHandoffNote,
  addBaby,
  updateBaby,
  removeBaby,
  startSession,
  startNap,
  endSession,
  reopenSession,
  addSession,
  updateSession,
  deleteSession,
  restoreSession,
  mergeSessions,
  acceptOpenSessionOverlap,
  revertEndConflict,
  dismissEndConflict,
  addFeed,
  updateFeed,
  deleteFeed,
  restoreFeed,
};

const FULL_HISTORY_ACTIONS = { importRecords, undoImport, createBackup, restoreBackup };

/**
 * An action that validates resolves to a `Result`. A failed write rejects, and the same call can be
 * repeated. The state never shows a change before it is stored.
 */
export type StoreActions = BoundActions<typeof ACTIONS & typeof FULL_HISTORY_ACTIONS> &
  Pick<ActionRunner, 'load' | 'waitForFullLoad' | 'deleteAllData'>;

export function createActions(runner: ActionRunner): StoreActions {
  return {
    ...bindActions(ACTIONS, (action) => runner.runAction(action)),
    ...bindActions(FULL_HISTORY_ACTIONS, (action) => runner.runActionAfterFullLoad(action)),
    load: () => runner.load(),
    waitForFullLoad: () => runner.waitForFullLoad(),
    deleteAllData: () => runner.deleteAllData(),
  };
}
