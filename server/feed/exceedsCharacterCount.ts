/**
 * Whether `characters` occur in `text` more than `maxCount` times in all. A parser allocates per
 * token, so counting syntax characters first bounds its work where the file size does not.
 */
export function exceedsCharacterCount(text: string, characters: string, maxCount: number): boolean {
  if (text.length <= maxCount) return false;
  let count = 0;
  for (const character of characters) {
    let index = text.indexOf(character);
    while (index >= 0) {
      count += 1;
      if (count > maxCount) return true;
      index = text.indexOf(character, index + 1);
    }
  }
  return false;
}
