import { Component, computed, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import type { LeakHit } from '../../../shared/contracts/leaks.contract.ts';
import { severityOf, stepsFor, type Severity } from '../../../shared/rules/leak-advice.ts';
import type { Tone } from '../components/tone.ts';

const TONES: Record<Severity, Tone> = {
  high: 'danger',
  medium: 'warning',
  low: 'neutral',
  unknown: 'neutral',
};

@Component({
  selector: 'app-leak-badges',
  imports: [TranslocoPipe],
  host: { class: 'cluster' },
  template: `
    @if (!hit().seenByUser) {
      <span class="badge" data-tone="info">{{ 'leaks.new' | transloco }}</span>
    }
    <span class="badge" [attr.data-tone]="tones[severity()]">{{
      'leaks.severity.' + severity() | transloco
    }}</span>
    @if (hit().kind !== 'breach') {
      <span class="badge" data-tone="neutral">{{ 'leaks.label.' + hit().kind | transloco }}</span>
    }
    @if (hit().unverified) {
      <span class="badge" data-tone="neutral">{{ 'leaks.label.unverified' | transloco }}</span>
    }
    @if (dealtWith()) {
      <span class="badge" data-tone="success">{{ 'leaks.dealtWith' | transloco }}</span>
    }
  `,
})
export class LeakBadges {
  readonly hit = input.required<LeakHit>();

  protected readonly tones = TONES;
  protected readonly severity = computed(() => severityOf(this.hit()));
  protected readonly dealtWith = computed(() =>
    stepsFor(this.hit()).every((step) => this.hit().stepsDone.includes(step)),
  );
}
