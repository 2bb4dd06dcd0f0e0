import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';

export interface Download {
  url: string;
  fileName: string;
  /** Absent when the publisher's file changes or its hash is not known. */
  sha256?: string;
}

/** `totalBytes` is null when the server does not state it. */
export type ProgressListener = (receivedBytes: number, totalBytes: number | null) => void;

async function calculateSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

async function saveResponse(
  url: string,
  filePath: string,
  onProgress: ProgressListener,
): Promise<void> {
  const response = await fetch(url, { headers: { 'Accept-Encoding': 'identity' } });
  if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
  if (response.headers.get('Content-Type')?.startsWith('text/html')) {
    throw new Error('the server sent a web page instead of the file');
  }
  const totalBytes = Number(response.headers.get('Content-Length')) || null;
  let receivedBytes = 0;
  const body = Readable.fromWeb(response.body as ReadableStream<Uint8Array>);
  const saving = pipeline(body, createWriteStream(filePath));
  body.on('data', (chunk: Buffer) => {
    receivedBytes += chunk.length;
    onProgress(receivedBytes, totalBytes);
  });
  await saving;
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message} (${describeError(error.cause)})` : error.message;
}

/**
 * Returns the path of the file in `cacheDirectory`, downloading it unless a copy with the expected
 * hash is there. Only a complete, verified download gets the final name.
 */
export async function downloadFile(
  { url, fileName, sha256 }: Download,
  cacheDirectory: string,
  onProgress: ProgressListener,
): Promise<string> {
  const filePath = path.join(cacheDirectory, fileName);
  if (existsSync(filePath) && (!sha256 || (await calculateSha256(filePath)) === sha256))
    return filePath;

  await mkdir(cacheDirectory, { recursive: true });
  const partialPath = `${filePath}.partial`;
  try {
    await saveResponse(url, partialPath, onProgress);
    const actualSha256 = sha256 && (await calculateSha256(partialPath));
    if (actualSha256 !== sha256) throw new Error(`SHA-256 is ${actualSha256}; expected ${sha256}`);
    await rename(partialPath, filePath);
    return filePath;
  } catch (error) {
    await rm(partialPath, { force: true });
    throw new Error(`Cannot download ${url}: ${describeError(error)}`, { cause: error });
  }
}
