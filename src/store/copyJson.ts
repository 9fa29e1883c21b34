/** The store freezes what it holds, so it takes a copy of values that a form still mutates. */
export function copyJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
