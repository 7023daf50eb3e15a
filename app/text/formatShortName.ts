const MAX_SHORT_NAME_LENGTH = 20;

/** For a title or a label: `name`, or its first word when it is long. */
export function formatShortName(name: string): string {
  const [firstWord = name] = name.split(' ');
  return name.length > MAX_SHORT_NAME_LENGTH ? firstWord : name;
}
