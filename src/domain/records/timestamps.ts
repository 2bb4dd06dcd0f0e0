/** Returns the `updatedAt` of an edit: `now`, or just after `replacedUpdatedAt` if that is later. */
export function getEditTimestamp(now: Date, replacedUpdatedAt: string | null): string {
  const earliestMs = replacedUpdatedAt === null ? 0 : Date.parse(replacedUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

/** Returns the earliest `updatedAt` that wins over `updatedAt`. */
export function getNextTimestamp(updatedAt: string): string {
  return new Date(Date.parse(updatedAt) + 1).toISOString();
}
