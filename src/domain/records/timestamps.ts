/** Returns the `updatedAt` of an edit: `now`, or just after `replacedUpdatedAt` if that is later. */
export function getEditTimestamp(now: Date, replacedUpdatedAt: string | null): string {
  const earliestMs = replacedUpdatedAt === null ? 0 : Date.parse(replacedUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
