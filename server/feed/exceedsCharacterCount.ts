/**
 * Whether more than `maxCount` characters of `text` match `characterClass`. A parser allocates per
 * token, so counting syntax characters first bounds its memory where the file size does not.
 */
export function exceedsCharacterCount(
  text: string,
  characterClass: RegExp,
  maxCount: number,
): boolean {
  if (text.length <= maxCount) return false;
  const matcher = new RegExp(characterClass, 'g');
  let count = 0;
  while (count <= maxCount && matcher.test(text)) count += 1;
  return count > maxCount;
}
