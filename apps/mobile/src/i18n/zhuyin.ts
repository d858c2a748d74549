/** Bopomofo letters and tone marks. */
const ZHUYIN_PATTERN = /[ㄅ-ㄩˉˊˇˋ˙]/g;

/** A text input also reports the syllable that a Zhuyin keyboard is still composing, which would match nothing. */
export function removeZhuyin(searchText: string): string {
  return searchText.replace(ZHUYIN_PATTERN, ' ').trim();
}
