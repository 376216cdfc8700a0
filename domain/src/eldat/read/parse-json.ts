import { EldatReadError } from './read-error';

// Node and Expo both provide this global, but the domain is compiled without their type libraries.
declare const TextDecoder: new (
  label: 'utf-8',
  options?: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const HEAD_BYTES = 1_024;

/** Call this with the size of a file before reading it. */
export function assertReadableSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new EldatReadError('tooLarge');
}

/** Names the format of a file that is not JSON. Old ELDAT files are often Latin-1, so this decodes leniently. */
function assertStartsAsJson(bytes: Uint8Array): void {
  const head = new TextDecoder('utf-8')
    .decode(bytes.subarray(0, HEAD_BYTES))
    .replace(/[\0\uFFFD]/g, '')
    .trim();
  if (head === '' || /^[{[]/.test(head)) return;
  if (head.startsWith('<'))
    throw new EldatReadError(/^<(!doctype )?html/i.test(head) ? 'notEldat' : 'xmlFormat');
  const isBinary = head.startsWith('%PDF') || /(?![\t\r\n])\p{Cc}/u.test(head);
  throw new EldatReadError(!isBinary && /([;,\t|]).*\1/.test(head) ? 'csvFormat' : 'notEldat');
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new EldatReadError('wrongEncoding');
  }
}

export function parseJsonFile(bytes: Uint8Array): unknown {
  assertReadableSize(bytes.length);
  assertStartsAsJson(bytes);
  const text = decodeText(bytes).trim();
  if (text === '') throw new EldatReadError('empty');
  try {
    return JSON.parse(text);
  } catch {
    throw new EldatReadError('brokenJson');
  }
}
