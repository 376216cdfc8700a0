import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { ServiceAdapters } from '../../device/service-adapters';

const VERIFIER_KEY = 'passwordVerifier';
const SALT_BYTE_COUNT = 16;
/** 8 MiB. Hermes has no JIT compiler, so a higher cost would make an offline sign-in take too long. */
const SCRYPT_COST = { N: 2 ** 13, r: 8, p: 1 };
/** The hash yields to the event loop at this interval, so that the screen stays responsive. */
const SAVE_TIME_SLICE_MS = 8;
/** React Native resumes only with the next frame, so a user who waits for the hash gets fewer yields. */
const CHECK_TIME_SLICE_MS = 200;

interface StoredVerifier {
  userId: string;
  cost: typeof SCRYPT_COST;
  salt: string;
  hash: string;
}

async function hashPassword(
  password: string,
  salt: string,
  cost: StoredVerifier['cost'],
  timeSliceMs: number,
): Promise<string> {
  return bytesToHex(await scryptAsync(password.normalize('NFKC'), salt, { ...cost, asyncTick: timeSliceMs }));
}

/** The last user's salted password hash in the secure store, for signing in offline. */
export class PasswordVerifier {
  private readonly adapters: ServiceAdapters;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(adapters: ServiceAdapters) {
    this.adapters = adapters;
  }

  /** Hashing starts once `precedingWork` has ended, so that the two do not compete for the JavaScript thread. */
  savePassword(userId: string, password: string, precedingWork?: Promise<void>): Promise<void> {
    return this.enqueueOperation(async () => {
      await precedingWork;
      const salt = bytesToHex(this.adapters.getSecureRandomBytes(SALT_BYTE_COUNT));
      const hash = await hashPassword(password, salt, SCRYPT_COST, SAVE_TIME_SLICE_MS);
      const verifier: StoredVerifier = { userId, cost: SCRYPT_COST, salt, hash };
      await this.adapters.secureStore.setItem(VERIFIER_KEY, JSON.stringify(verifier));
    });
  }

  /** Returns `unknown` if no hash of this user is stored. */
  checkPassword(userId: string, password: string): Promise<'valid' | 'invalid' | 'unknown'> {
    return this.enqueueOperation(async () => {
      const text = await this.adapters.secureStore.getItem(VERIFIER_KEY);
      const verifier = text === null ? null : (JSON.parse(text) as StoredVerifier);
      if (verifier?.userId !== userId) return 'unknown';
      const hash = await hashPassword(password, verifier.salt, verifier.cost, CHECK_TIME_SLICE_MS);
      return hash === verifier.hash ? 'valid' : 'invalid';
    });
  }

  deletePassword(): Promise<void> {
    return this.enqueueOperation(() => this.adapters.secureStore.removeItem(VERIFIER_KEY));
  }

  /** No caller awaits `savePassword`, so later operations must run after it. */
  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
