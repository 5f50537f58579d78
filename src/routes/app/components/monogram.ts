import { Component, computed, input } from '@angular/core';

/** Stands for a company. A fetched logo would tell its host what the user is looking at. */
@Component({
  selector: 'app-monogram',
  host: { 'aria-hidden': 'true' },
  template: '{{ letters() }}',
  styles: `
    :host {
      display: grid;
      flex: none;
      place-items: center;
      width: 44px;
      height: 44px;
      border-radius: var(--radius-small);
      background: var(--accent-tint);
      color: var(--accent);
      font-size: 18px;
      font-weight: 700;
    }
    @container (max-width: 12rem) {
      :host {
        display: none;
      }
    }
  `,
})
export class Monogram {
  readonly name = input.required<string>();

  protected readonly letters = computed(() => /[\p{L}\p{N}]/u.exec(this.name())?.[0].toUpperCase());
}
