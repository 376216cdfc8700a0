/** What the letters of code page 850 and Mac Roman become in Windows-1252, in positions where no name has them. */
const GARBLED_TEXT_PATTERNS = [
  /\p{Cc}/u,
  /\p{L}[„‚§]/u, // S„ge, Gro§
  /\p{L}[”‡¢¤›]\p{L}/u, // F”rster
  /[™€…†]\p{L}/u, // ™sterreich
  /\p{Ll}[ŠŽŸ]|\p{L}[ŠŽŸ]\p{Ll}/u, // JosŽ, MŸller
  /([BDFGHJKLMNRSTW]|ch)š[b-df-hj-np-tv-xz]/u, // Kšnig, Schšn
  /aáe|roá|eiá/u, // Straáe, Groá, Weiá
];

export function isGarbledText(text: string): boolean {
  return GARBLED_TEXT_PATTERNS.some((pattern) => pattern.test(text));
}
