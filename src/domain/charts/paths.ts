import { line } from 'd3-shape';

export type Position = [x: number, y: number];

export const GOAL_DASH_PATTERN = '5 4';
export const EVENT_DASH_PATTERN = '1.5 3';

const COORDINATE_DECIMALS = 1;

/** Marker outlines of radius 1. Series 0 has circles; series N has the polygon at N - 1. */
const MARKER_POLYGONS: Position[][] = [
  [[-0.9, -0.9], [0.9, -0.9], [0.9, 0.9], [-0.9, 0.9]],
  [[0, -1.3], [1.25, 0.9], [-1.25, 0.9]],
  [[0, -1.3], [1.3, 0], [0, 1.3], [-1.3, 0]],
  [[0, 1.3], [1.25, -0.9], [-1.25, -0.9]],
]; // prettier-ignore

const drawLine = line().digits(COORDINATE_DECIMALS);

/** Returns one SVG path that has a separate polyline for each of `segments`. */
export function createLinePath(segments: readonly Position[][]): string {
  return segments.map((segment) => (segment.length > 1 ? drawLine(segment) : '')).join('');
}

function createCirclePath([x, y]: Position, radius: number): string {
  const start = [x - radius, y].map((coordinate) => coordinate.toFixed(COORDINATE_DECIMALS));
  const arc = `a${radius},${radius} 0 1 0`;
  return `M${start.join(',')}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
}

/** Returns one SVG path for all markers. Shapes distinguish the series without colour. */
export function createMarkerPath(
  centers: readonly Position[],
  seriesIndex: number,
  radius: number,
): string {
  const polygon = MARKER_POLYGONS[seriesIndex - 1];
  return centers
    .map(([x, y]) =>
      polygon
        ? `${drawLine(polygon.map(([dx, dy]) => [x + dx * radius, y + dy * radius]))}Z`
        : createCirclePath([x, y], radius),
    )
    .join('');
}
