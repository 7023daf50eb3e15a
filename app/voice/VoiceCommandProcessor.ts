import type { Voice } from '@/app/services/handsFree/voice';
import type { AppStore } from '@/app/store/createAppStore';

import { applyVoiceCommand } from './applyVoiceCommand';

/**
 * Applies each queued command exactly once. A command leaves the native queue only after its
 * session is stored. If the app dies in between, that session covers the command's time, so the
 * repeat creates nothing.
 */
export class VoiceCommandProcessor {
  /** By command id. A command that is delivered again gets the same reply. */
  private readonly replies = new Map<string, string>();
  private readonly unsentReplies = new Map<string, string>();

  constructor(
    private readonly store: AppStore,
    private readonly voice: Voice,
  ) {}

  async applyQueuedCommands(): Promise<void> {
    for (const command of await this.voice.getQueuedCommands()) {
      const reply = this.replies.get(command.id) ?? (await applyVoiceCommand(this.store, command));
      if (reply === null) continue;
      this.replies.set(command.id, reply);
      this.unsentReplies.set(command.id, reply);
    }
  }

  async sendReplies(): Promise<void> {
    for (const [commandId, reply] of this.unsentReplies) {
      await this.voice.completeCommand(commandId, reply);
      this.unsentReplies.delete(commandId);
    }
  }
}
