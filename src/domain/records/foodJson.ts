/** Equivalent to `JSON.stringify({ ...fields, food })`, for a food that is already serialized. */
export function serializeWithFood(fields: object, foodJson: string): string {
  const otherFields = JSON.stringify({ ...fields, food: undefined }).slice(1, -1);
  return `{${otherFields}${otherFields && ','}"food":${foodJson}}`;
}
