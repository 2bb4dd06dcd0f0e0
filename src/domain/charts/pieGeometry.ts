import { arc, pie } from 'd3-shape';

const INNER_RADIUS_RATIO = 0.62;
const SLICE_GAP_RADIANS = 0.035;

/** Returns an SVG path per value, clockwise from the top and centred on the origin. */
export function createPiePaths(values: readonly number[], radius: number): string[] {
  const drawSlice = arc();
  const radii = { innerRadius: radius * INNER_RADIUS_RATIO, outerRadius: radius };
  return pie()
    .sort(null)([...values])
    .map(({ value, startAngle, endAngle }) =>
      value > 0
        ? (drawSlice({ ...radii, startAngle, endAngle, padAngle: SLICE_GAP_RADIANS }) ?? '')
        : '',
    );
}
