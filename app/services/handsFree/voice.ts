import { openURL } from 'expo-linking';

import { nativeModule } from './nativeModule';
import type { VoiceCommand } from './nativeTypes';

/** The native queue of voice commands. It keeps them while JavaScript is not running. */
export interface Voice {
  /** Oldest first. A command stays in the queue until it is completed. */
  getQueuedCommands(): Promise<VoiceCommand[]>;
  /** Removes the command. Siri speaks `reply` if it is still waiting; Android shows it as a toast. */
  completeCommand(commandId: string, reply: string): Promise<void>;
  /** Calls `listener` when a command is queued. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** iOS only. */
  openShortcutsApp(): Promise<unknown>;
}

export const phoneVoice: Voice = {
  async getQueuedCommands() {
    const commands: VoiceCommand[] = JSON.parse(await nativeModule.getVoiceCommands());
    // Native code leaves out a null `babyId`, and Android's queue has no order.
    return commands
      .map((command) => ({ ...command, babyId: command.babyId ?? null }))
      .sort((first, second) => first.at - second.at);
  },
  completeCommand: (commandId, reply) => nativeModule.completeVoiceCommand(commandId, reply),
  subscribe(listener) {
    const subscription = nativeModule.addListener('onVoiceCommand', listener);
    return () => subscription.remove();
  },
  openShortcutsApp: () => openURL('shortcuts://'),
};
