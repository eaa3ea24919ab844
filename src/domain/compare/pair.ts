/** One value for clip A and one for clip B. */
export type Pair<Value> = readonly [Value, Value];

export const SIDE_NAMES: Pair<string> = ['A', 'B'];

export function mapPair<Value, Result>(
  pair: Pair<Value>,
  mapValue: (value: Value, index: 0 | 1) => Result,
): Pair<Result> {
  return [mapValue(pair[0], 0), mapValue(pair[1], 1)];
}
