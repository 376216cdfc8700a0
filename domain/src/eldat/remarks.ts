export const MAX_REMARK_LENGTH = 255;

/** Values that ELDAT has no field for travel as labelled lines at the start of a remark, in its own language. */
const TAG_LABELS = {
  request: 'Transportanfrage',
  readyForPickup: 'Abfuhrbereit',
  eudrReference: 'EUDR',
  siteName: 'Lagerort',
  pileNumber: 'Polter',
  articleName: 'Sortiment',
} as const;
type TagName = keyof typeof TAG_LABELS;
const TAG_NAMES = Object.keys(TAG_LABELS) as TagName[];

export type RemarkTags = Partial<Record<TagName, string | null>>;

export const REQUEST_TAG_VALUE = 'Spediteur noch offen';
export const NOT_READY_TAG_VALUE = 'nein';

export function composeRemark(tags: RemarkTags, text: string): string {
  const tagLines = TAG_NAMES.flatMap((name) => {
    const value = tags[name];
    return value ? `${TAG_LABELS[name]}: ${value.replace(/\s+/g, ' ')}` : [];
  });
  return [...tagLines, text].filter(Boolean).join('\n');
}

/** Shortens only `text`. The labelled lines always fit, because their values are names and references. */
export function composeShortRemark(tags: RemarkTags, text: string): string {
  const tagsLength = composeRemark(tags, text).length - text.length;
  return composeRemark(tags, shortenText(text, MAX_REMARK_LENGTH - tagsLength));
}

/** Takes the lines of `expectedTags`, in that sequence, from the start of `remark`. */
export function parseRemark(
  remark: string,
  expectedTags: readonly TagName[],
): { tags: RemarkTags; text: string } {
  const lines = remark.split(/\r?\n/);
  const tags: RemarkTags = {};
  for (const name of TAG_NAMES.filter((candidate) => expectedTags.includes(candidate))) {
    const prefix = `${TAG_LABELS[name]}: `;
    if (lines[0]?.startsWith(prefix)) tags[name] = lines.shift()?.slice(prefix.length).trim();
  }
  return { tags, text: lines.join('\n').trim() };
}

/**
 * Shortens `text` to `maxLength` with a visible ellipsis. A number at the cut is dropped whole, also one
 * written in groups such as a phone number, because part of it would read as another number.
 */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const words = text
    .slice(0, maxLength - 1)
    .replace(/[\uD800-\uDBFF]$/, '')
    .split(/(?=\s)/);
  const lastTextIndex = words.findLastIndex((word) => !/\d/.test(word) && /[^\s/+()-]/.test(word));
  return `${words.slice(0, lastTextIndex + 1).join('')}…`;
}
