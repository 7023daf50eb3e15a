import type { SleepKind } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';

// These values cross to native code as JSON. modules/hands-free/ios/shared/NativeTypes.swift
// declares the same fields, and `npm run check:native` fails when the two files differ.

/** Selects the moon's picture. In the dark theme, the sky is dim unless it is `awake`. */
type WidgetScene = 'awake' | 'asleep' | 'nightWaking';

/** What a widget shows from `start` until the next entry. Its text names no elapsed time. */
export interface WidgetEntry {
  start: Instant;
  scene: WidgetScene;
  /** `Awake since 10:55`. */
  headline: string;
  /** `Nap window`. */
  label: string;
  /** `13:05 – 13:45`. */
  value: string;
  /** `Open until 13:45`. */
  hint: string;
  /** The open session's start, from which iOS runs a timer. Null while the baby is awake. */
  sleepStart: Instant | null;
}

/** What Siri says and the widget shows when a sleep starts while JavaScript is not running. */
interface VoiceOutcome {
  kind: SleepKind;
  reply: string;
  /** Native code sets `start`, `sleepStart` and `value` to the time of the command. */
  entry: WidgetEntry;
}

export interface WidgetSnapshot {
  /** Null until a baby is set up. */
  babyId: string | null;
  title: string;
  /** The link that a tap opens. */
  url: string;
  /** `Synced 12:40, 9 Jan`. Null unless the baby is shared. */
  syncNote: string | null;
  /** Ascending by `start`. The first one is current. */
  entries: [WidgetEntry, ...WidgetEntry[]];
  /** Empty when no sleep can start: the baby is asleep, or there is no baby. */
  voiceOutcomes: VoiceOutcome[];
  /** Siri's reply when no sleep can start. */
  voiceRefusal: string;
}

export interface LiveActivityContent {
  babyId: string;
  title: string;
  url: string;
  entry: WidgetEntry;
}

export interface VoiceCommand {
  id: string;
  kind: SleepKind;
  /** When it was spoken. */
  at: Instant;
  /** The baby that Siri's reply named. Null means the selected baby. */
  babyId: string | null;
}
