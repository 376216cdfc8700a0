import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

const MIN_COMPRESSED_BYTES = 1_024;
/** Up to this size, compressing costs the request thread no more than handing the work to the thread pool. */
const MAX_SYNCHRONOUS_BYTES = 32 * 1_024;

const gzipInThreadPool = promisify(gzip);

/** A response body that is serialised and compressed once, however many requests receive it. */
export class JsonResponse {
  private readonly bytes: Buffer;
  private gzipBytes: Buffer | Promise<Buffer> | undefined;

  constructor(value: unknown) {
    this.bytes = Buffer.from(JSON.stringify(value));
  }

  async sendTo(request: Request, response: Response): Promise<void> {
    const { bytes } = this;
    response.type('json');
    if (bytes.length < MIN_COMPRESSED_BYTES || !request.acceptsEncodings('gzip'))
      return void response.send(bytes);

    this.gzipBytes ??= bytes.length <= MAX_SYNCHRONOUS_BYTES ? gzipSync(bytes) : gzipInThreadPool(bytes);
    const gzipBytes = await this.gzipBytes;
    response.set('Content-Encoding', 'gzip').send(gzipBytes);
  }
}
