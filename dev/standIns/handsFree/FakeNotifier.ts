import type { Instant } from '@/app/domain/time';
import type { PlannedNotification } from '@/app/notifications/planNotifications';
import type { NotificationAccess, Notifier } from '@/app/services/handsFree/notifier';

export class FakeNotifier implements Notifier {
  scheduled: PlannedNotification[] = [];
  delivered: PlannedNotification[] = [];
  permission: NotificationAccess['permission'] = 'granted';
  /** What the user chooses in the system's prompt. */
  promptAnswer: NotificationAccess['permission'] = 'granted';
  isExact = true;
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];

  async schedule(at: Instant, body: string, babyId: string): Promise<void> {
    if (this.permission === 'granted') this.scheduled.push({ at, body, babyId });
  }

  async cancelAll(): Promise<void> {
    this.scheduled = [];
  }

  async dismissAll(): Promise<void> {
    this.delivered = [];
  }

  async getAccess(): Promise<NotificationAccess> {
    return { permission: this.permission, isExact: this.isExact };
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
  }

  async openSystemSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  openExactAlarmSettings(): void {
    this.openedSettings.push('exactAlarms');
  }

  deliverAll(): void {
    this.delivered.push(...this.scheduled.splice(0));
  }
}
