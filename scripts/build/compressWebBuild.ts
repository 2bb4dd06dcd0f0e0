import { createReadStream, createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress, createGzip } from 'node:zlib';

const COMPRESSED_FILE_PATTERN = /\.(br|gz|png|jpg|webp|woff2)$/;

/** Qualities 10 and 11 take minutes on the catalogue. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** Writes a `.br` and a `.gz` beside each file, so the server need not compress per request. */
export async function compressWebBuild(directory: string): Promise<void> {
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile() || COMPRESSED_FILE_PATTERN.test(entry.name)) continue;
    const filePath = path.join(entry.parentPath, entry.name);
    const compressors = { br: createBrotliCompress(BROTLI_OPTIONS), gz: createGzip() };
    await Promise.all(
      Object.entries(compressors).map(([extension, compressor]) =>
        pipeline(
          createReadStream(filePath),
          compressor,
          createWriteStream(`${filePath}.${extension}`),
        ),
      ),
    );
  }
}
