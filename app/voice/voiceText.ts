import type { SleepKind } from '@/app/domain/records';

const SLEEP_NOUNS: Record<SleepKind, string> = { nap: 'nap', night: 'night sleep' };

/** What a parent says to each system's assistant. Both systems require the app's name. */
export const VOICE_PHRASES = {
  ios: { nap: 'Start nap in Napling', night: 'Start night sleep in Napling' },
  android: { nap: 'Open start nap on Napling', night: 'Open start night sleep on Napling' },
};

export const NO_BABY_REPLY = 'Open Napling to add your baby first.';

export function describeStartedSleep(babyName: string, kind: SleepKind): string {
  return `Started ${babyName}’s ${SLEEP_NOUNS[kind]}.`;
}

export function describeAlreadyAsleep(babyName: string): string {
  return `${babyName} is already asleep.`;
}
