export type Rewrite = readonly [pattern: RegExp, replacement: string];

export function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce((result, rewrite) => result.replace(...rewrite), text);
}
