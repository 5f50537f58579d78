/** Reads a file that a plugin offers at a local address. */
export async function readFile(webPath: string | undefined, name: string): Promise<File> {
  if (!webPath) throw new Error('The plugin gave no address');
  const blob = await (await fetch(webPath)).blob();
  return new File([blob], name, { type: blob.type });
}

export function readPhoto({ webPath }: { webPath?: string }): Promise<File> {
  return readFile(webPath, `photo${/\.\w{3,4}$/.exec(webPath ?? '')?.[0] ?? '.jpg'}`);
}
