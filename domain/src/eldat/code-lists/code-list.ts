import type { Language } from '../../model/primitives';

export type LocalisedText = Readonly<Record<Language, string>>;

/** Maps the codes of one ELDAT enumeration to their names. */
export type CodeList = Readonly<Record<string, LocalisedText>>;

/** Ignores inherited keys, because `code` may come from a file. */
export function findCodeNames(codeList: CodeList, code: string): LocalisedText | undefined {
  return Object.hasOwn(codeList, code) ? codeList[code] : undefined;
}
