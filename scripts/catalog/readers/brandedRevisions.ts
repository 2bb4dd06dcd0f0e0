import type { RecordOutcome } from '../buildReport';
import { detachText, type GetField } from '../files/csvTable';

/** The latest label seen so far for one product. */
export interface Revision {
  fdcId: number;
  availableTime: number;
  modifiedTime: number;
  supersededCount: number;
  isDiscontinued: boolean;
  name: string;
  /** The `DETAIL_COLUMNS` fields as one JSON array, which takes a fraction of their memory. */
  detailsJson: string;
  /** Set if `gtin_upc` lacks a digit and its barcode was confirmed. */
  completedBarcode?: string;
}

export const DETAIL_COLUMNS = [
  'gtin_upc',
  'brand_name',
  'brand_owner',
  'subbrand_name',
  'branded_food_category',
  'household_serving_fulltext',
  'serving_size',
  'serving_size_unit',
];

export function parseDetails({ detailsJson }: Revision): GetField {
  const details = JSON.parse(detailsJson) as string[];
  return (column) => details[DETAIL_COLUMNS.indexOf(column)] ?? '';
}

function compareRevisions(left: Revision, right: Revision): number {
  return (
    left.availableTime - right.availableTime ||
    left.modifiedTime - right.modifiedTime ||
    left.fdcId - right.fdcId
  );
}

/** Stores `revision` under `id` unless a later one is there. */
export function addRevision(
  revisionsById: Map<string, Revision>,
  id: string,
  revision: Revision,
  record: RecordOutcome,
): void {
  const previous = revisionsById.get(id);
  if (!previous) {
    revisionsById.set(detachText(id), revision);
    return;
  }
  record('dropped', 'superseded by a later label');
  const supersededCount = previous.supersededCount + 1;
  Object.assign(previous, compareRevisions(revision, previous) > 0 ? revision : {}, {
    supersededCount,
  });
}
