import { getArticleMatchKey, type ImportPlan, type PlannedUnit } from './plan-import';

/** The chosen location id or article code for the `key` of each match. A place's own key means a new location. */
export type ImportChoices = Readonly<Record<string, string | undefined>>;

/** Returns the matches, with a new location for each unmatched place that has a position. */
export function getDefaultChoices({ places, articles }: ImportPlan): ImportChoices {
  return Object.fromEntries([
    ...places.map(({ key, matchedId, place }) => [key, matchedId ?? (place.position ? key : undefined)]),
    ...articles.map(({ key, matchedCode }) => [key, matchedCode ?? undefined]),
  ]);
}

export function listChoiceKeys({ siteKey, destinationKey, items }: PlannedUnit): string[] {
  return [siteKey, ...(destinationKey ? [destinationKey] : []), ...items.map(getArticleMatchKey)];
}

export function getChoice(choices: ImportChoices, key: string): string {
  const choice = choices[key];
  if (choice === undefined) throw new Error(`choices has no entry for key ${key}`);
  return choice;
}
