import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

function hashAsJson(value: unknown): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(value))));
}

/** Returns a name-based UUID (RFC 9562, version 8), so that every device and the hub derive the same id. */
export function deriveUuid(...nameParts: unknown[]): string {
  return hashAsJson(nameParts).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function calculateChecksum(value: unknown): string {
  return hashAsJson(value).slice(0, 8);
}
