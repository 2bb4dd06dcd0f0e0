import { downloadSources } from './downloadSources';
import { findSourceFiles, type Source, type SourceFile } from './sources';

/** Finds the files of `sources` in `directory`, printing the missing ones, or else downloads them. */
export async function resolveSourceFiles(
  sources: readonly Source[],
  directory: string | undefined,
): Promise<SourceFile[]> {
  if (directory === undefined) return downloadSources(sources);

  const files = (await findSourceFiles(directory)).filter(({ source }) => sources.includes(source));
  for (const source of sources) {
    const isMissing = !files.some((file) => file.source === source);
    if (isMissing) console.log(`Missing from ${directory}: ${source.name} (${source.fileName})`);
  }
  if (files.length === 0) throw new Error(`${directory} contains no source file`);
  return files;
}
