/** Returns undefined for malformed `json`, so that one damaged value cannot stop the app. */
export function parseJson<Value>(json: string | null | undefined): Value | undefined {
  try {
    return json ? (JSON.parse(json) as Value) : undefined;
  } catch {
    return undefined;
  }
}
