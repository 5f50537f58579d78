import { DestroyRef, ElementRef, inject } from '@angular/core';

type ScreenEvent = 'ionViewWillEnter' | 'ionViewDidEnter' | 'ionViewWillLeave';

/** For a screen's frame. Ionic keeps visited screens in the document, and tells their own element. */
export function onScreenEvent(type: ScreenEvent, handle: () => void): void {
  const frame = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const listen = ({ target }: Event): void => {
    if (target === frame.parentElement) handle();
  };
  document.addEventListener(type, listen, true);
  inject(DestroyRef).onDestroy(() => document.removeEventListener(type, listen, true));
}
