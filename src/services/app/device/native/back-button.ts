import { App } from '@capacitor/app';

/** Above Ionic's router (0), which does nothing on a screen opened directly; below its overlays (100). */
const PRIORITY = 1;

type BackButtonEvent = CustomEvent<{ register(priority: number, handler: () => void): void }>;

function visible(selector: string): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>(selector)].findLast((element) =>
    element.checkVisibility(),
  );
}

function goBack(): void {
  const target =
    visible('ion-back-button') ?? visible('ion-tab-button:first-of-type:not(.tab-selected)');
  if (target) target.click();
  else void App.minimizeApp();
}

/** Android's Back does what the screen's own does, then returns to the first tab, then leaves. */
export function followBackButton(): void {
  document.addEventListener('ionBackButton', (event) =>
    (event as BackButtonEvent).detail.register(PRIORITY, goBack),
  );
}
