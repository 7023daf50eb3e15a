import type { AmountUnit } from './amounts';

export const STORAGE_MODES = ['local', 'sync'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export type StorageMode = (typeof STORAGE_MODES)[number];
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const MAX_LEAD_MIN = 30;
/** In code points. */
export const MAX_HANDOFF_NOTE_LENGTH = 500;

/** This phone's settings. They are never synced. */
export interface Settings {
  storageMode: StorageMode;
  notifyEnabled: boolean;
  leadMin: number;
  theme: ThemeSetting;
  /** Null follows the device's region. */
  amountUnit: AmountUnit | null;
  selectedBabyId: string | null;
  /** Keyed by baby id. */
  handoffNotes: Record<string, string>;
  /** How many quarantined values the user has been told about. */
  acknowledgedQuarantineCount: number;
}

export const DEFAULT_SETTINGS: Settings = {
  storageMode: 'local',
  notifyEnabled: false,
  leadMin: 10,
  theme: 'system',
  amountUnit: null,
  selectedBabyId: null,
  handoffNotes: {},
  acknowledgedQuarantineCount: 0,
};
