import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readEnvironment, REPOSITORY_ROOT } from '@stammweg/dev/launcher/environment';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import draft06MetaSchema from 'ajv/dist/refs/json-schema-draft-06.json';

const schemaDirectory = readEnvironment().ELDAT_SCHEMA_DIR;

/** The official schemas are under the GPL, so they are not part of this project. */
export const isEldatSchemaMissing = schemaDirectory === undefined;
export const ELDAT_SCHEMA_HINT =
  'Set ELDAT_SCHEMA_DIR to a directory with eldat-1.0.3.json (see docs/eldat.md)';

/** Returns a function that lists where the text of a file breaches the official 1.0.3 schema. */
export function createEldatValidator() {
  const schemaBytes = readFileSync(path.resolve(REPOSITORY_ROOT, schemaDirectory!, 'eldat-1.0.3.json'));
  const ajv = new Ajv({ strict: false, unicodeRegExp: false, logger: false });
  addFormats(ajv)
    .addMetaSchema(draft06MetaSchema)
    .addSchema(JSON.parse(new TextDecoder().decode(schemaBytes)), 'eldat');

  function listErrors(schemaReference: string, value: unknown) {
    return ajv.validate(schemaReference, value) ? [] : [`${schemaReference}: ${ajv.errorsText()}`];
  }

  return function listSchemaErrors(fileText: string): string[] {
    const woodDefinitions: { species: unknown; quality: unknown }[] = [];
    const file = JSON.parse(fileText, (_key, value) => {
      if (value?.grade) woodDefinitions.push(value);
      return value;
    });
    // 1.0.3 requires these two on a product without defining them there, so any value would pass.
    const woodErrors = woodDefinitions.flatMap(({ species, quality }) => [
      ...listErrors('eldat#/definitions/species', species),
      ...listErrors('eldat#/definitions/quality', quality),
    ]);
    return [...listErrors('eldat', file), ...woodErrors];
  };
}
