import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readEldatFile } from '@stammweg/domain/eldat';

export const SAMPLE_DIRECTORY = path.join(__dirname, 'samples');

type JsonValue = ReturnType<typeof JSON.parse>;
export type SampleEdit = (message: JsonValue, meta: JsonValue) => unknown;

export function loadSample(name: string) {
  return readFileSync(path.join(SAMPLE_DIRECTORY, `${name}.eldat`), 'utf8');
}

/** Returns the text of a sample after `edit` has changed its message or its `meta`. */
export function editSample(name: string, edit: SampleEdit) {
  const file = JSON.parse(loadSample(name));
  edit(Object.values(file.document.eldat)[0], file.document.meta);
  return JSON.stringify(file);
}

export function reviseSample(name: string, edit?: SampleEdit) {
  return editSample(name, (message, meta) => {
    meta.status_tech = { code: 200, reference_module_id: meta.module_id };
    meta.module_id = 'revision';
    edit?.(message, meta);
  });
}

export function readText(fileText: string) {
  return readEldatFile(Buffer.from(fileText));
}
