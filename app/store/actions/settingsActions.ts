import type { Settings } from '@/app/domain/settings';

import type { ActionContext } from '../ActionContext';

export function updateSettings(
  { database }: ActionContext,
  patch: Partial<Settings>,
): Promise<void> {
  return database.settings.save({ ...database.settings.value, ...patch });
}

export function selectBaby(context: ActionContext, babyId: string): Promise<void> {
  return updateSettings(context, { selectedBabyId: babyId });
}

/** An empty `text` removes the note. */
export function setHandoffNote(
  context: ActionContext,
  babyId: string,
  text: string,
): Promise<void> {
  const { [babyId]: formerNote, ...otherNotes } = context.database.settings.value.handoffNotes;
  const handoffNotes = text === '' ? otherNotes : { ...otherNotes, [babyId]: text };
  return updateSettings(context, { handoffNotes });
}
