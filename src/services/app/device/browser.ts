import { Service } from '@angular/core';

@Service()
export class DeviceBrowser {
  /** Call it straight from the tap, or a browser blocks the new tab. */
  async open(url: string): Promise<void> {
    const { href, protocol } = new URL(url);
    if (!['http:', 'https:'].includes(protocol)) throw new Error('Only web pages can be opened');
    if (PHONE_BUILD) {
      const { Browser } = await import('@capacitor/browser');
      await Browser.open({ url: href });
    } else {
      // The plugin's web part would hand the opened page a reference to this one.
      window.open(href, '_blank', 'noopener,noreferrer');
    }
  }
}
