/** Returns undefined for malformed `json`, so that one corrupt value cannot crash the app. */
export function parseJson<Value>(json: string | null | undefined): Value | undefined {
  try {
    return json ? (JSON.parse(json) as Value) : undefined;
  } catch {
    return undefined;
  }
}
