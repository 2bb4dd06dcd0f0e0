import type { SourceName } from './sourceFood';

type Outcome = 'dropped' | 'corrected';

/** Counts one row that a reader dropped or corrected. `reason` is the label in the report. */
export type RecordOutcome = (outcome: Outcome, reason: string) => void;

export interface BuildReport {
  createRecorder(sourceName: SourceName): RecordOutcome;
  /** `keptCounts` is the number of foods in the finished catalogue by source name. */
  formatSummary(keptCounts: Record<string, number>): string;
}

function formatLine(count: number, label: string): string {
  return `${count.toLocaleString('en').padStart(11)}  ${label}`;
}

export function createBuildReport(): BuildReport {
  const countsBySource = new Map<string, Map<string, number>>();
  return {
    createRecorder(sourceName) {
      const counts = countsBySource.get(sourceName) ?? new Map<string, number>();
      countsBySource.set(sourceName, counts);
      return (outcome, reason) => {
        const label = `${outcome}: ${reason}`;
        counts.set(label, (counts.get(label) ?? 0) + 1);
      };
    },
    formatSummary(keptCounts) {
      const sourceNames = new Set([...Object.keys(keptCounts), ...countsBySource.keys()]);
      const lines = [...sourceNames].flatMap((sourceName) => [
        sourceName,
        formatLine(keptCounts[sourceName] ?? 0, 'kept'),
        ...[...(countsBySource.get(sourceName) ?? [])]
          .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
          .map(([label, count]) => formatLine(count, label)),
      ]);
      return lines.join('\n');
    },
  };
}
