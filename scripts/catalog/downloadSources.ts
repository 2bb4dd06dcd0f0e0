import { downloadFile, type ProgressListener } from './files/download';
import { DOWNLOAD_DIRECTORY, type Source, type SourceFile } from './sources';

const PROGRESS_INTERVAL_MS = 2000;

function formatMegabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(1)} MB`;
}

function createProgressLogger(fileName: string): ProgressListener {
  let lastLogTime = 0;
  return (receivedBytes, totalBytes) => {
    if (receivedBytes !== totalBytes && Date.now() - lastLogTime < PROGRESS_INTERVAL_MS) return;
    lastLogTime = Date.now();
    const total = totalBytes === null ? '' : ` of ${formatMegabytes(totalBytes)}`;
    console.log(`Downloading ${fileName}: ${formatMegabytes(receivedBytes)}${total}`);
  };
}

/** Downloads the files of `sources` that are not yet in the cache, printing progress. */
export async function downloadSources(
  sources: readonly Source[],
  cacheDirectory = DOWNLOAD_DIRECTORY,
): Promise<SourceFile[]> {
  const files: SourceFile[] = [];
  for (const source of sources) {
    files.push({
      source,
      filePath: await downloadFile(source, cacheDirectory, createProgressLogger(source.fileName)),
    });
  }
  return files;
}
