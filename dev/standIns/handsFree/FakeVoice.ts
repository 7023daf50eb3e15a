import type { SleepKind } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import type { VoiceCommand } from '@/app/services/handsFree/nativeTypes';
import type { Voice } from '@/app/services/handsFree/voice';

export class FakeVoice implements Voice {
  queue: VoiceCommand[] = [];
  isShortcutsAppOpen = false;
  private commandCount = 0;
  private readonly listeners = new Set<() => void>();
  private readonly replyCallbacks = new Map<string, (reply: string) => void>();

  /** Fires the intent for the selected baby. Resolves to the reply, once the app has given one. */
  speakCommand(kind: SleepKind, at: Instant): Promise<string> {
    return this.deliverCommand({ id: `command-${++this.commandCount}`, kind, at, babyId: null });
  }

  deliverCommand(command: VoiceCommand): Promise<string> {
    return new Promise((resolve) => {
      this.replyCallbacks.set(command.id, resolve);
      this.queue.push(command);
      this.listeners.forEach((listener) => listener());
    });
  }

  async getQueuedCommands(): Promise<VoiceCommand[]> {
    return [...this.queue];
  }

  async completeCommand(commandId: string, reply: string): Promise<void> {
    this.queue = this.queue.filter(({ id }) => id !== commandId);
    this.replyCallbacks.get(commandId)?.(reply);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openShortcutsApp(): Promise<void> {
    this.isShortcutsAppOpen = true;
  }
}
