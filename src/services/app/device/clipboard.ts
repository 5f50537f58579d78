import { Service } from '@angular/core';
import { Clipboard } from '@capacitor/clipboard';

@Service()
export class DeviceClipboard {
  /** False where the browser refuses, as it does without HTTPS. */
  copy(text: string): Promise<boolean> {
    return Clipboard.write({ string: text }).then(
      () => true,
      () => false,
    );
  }
}
