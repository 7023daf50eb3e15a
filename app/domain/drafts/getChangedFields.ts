/** Saving only these keeps what a partner changed in the other fields while the form was open. */
export function getChangedFields<Fields extends object>(
  initial: Fields,
  edited: Fields,
): Partial<Fields> {
  const changes = Object.entries(edited).filter(
    ([name, value]) => value !== initial[name as keyof Fields],
  );
  return Object.fromEntries(changes) as Partial<Fields>;
}
