/** Plugins reject when the user backs out, each in words of its own; the camera also by code. */
const CANCELLED = /cancell?ed|OS-PLUG-CAMR-00(06|20)/i;

export function isCancel(error: unknown): boolean {
  const { code = '', message = '' } = error as { code?: string; message?: string };
  return CANCELLED.test(`${code} ${message}`);
}
