/** A JSON file that is built into the app, such as the texts of one language. */
export async function fetchAsset<Value>(path: string): Promise<Value> {
  const response = await fetch(`/${path}`);
  if (!response.ok) throw new TypeError(`Could not load ${path}`);
  return (await response.json()) as Value;
}
