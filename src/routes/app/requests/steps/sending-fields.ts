import { Component, computed, effect, inject, input, untracked } from '@angular/core';
import type { FieldTree } from '@angular/forms/signals';
import { TranslocoPipe } from '@jsverse/transloco';
import { LetterSender, type Outgoing } from '../../../../services/app/letters/letter-sender.ts';
import { ChoiceField } from '../../components/choice-field.ts';
import { translatedOptions } from '../../components/options.ts';
import { TextField } from '../../components/text-field.ts';

/** When and how a letter left. The way follows the one that the user took last. */
@Component({
  selector: 'app-sending-fields',
  imports: [ChoiceField, TextField, TranslocoPipe],
  host: { class: 'stack' },
  template: `
    <app-text-field kind="date" [field]="fields().sentAt" [label]="'send.sentAt' | transloco" />
    @if (channels().length > 1) {
      <app-choice-field
        look="chips"
        [field]="fields().channel"
        [label]="'send.sentBy' | transloco"
        [options]="channels()"
      />
    }
  `,
})
export class SendingFields {
  readonly fields = input.required<Record<'sentAt' | 'channel', FieldTree<string>>>();
  readonly outgoing = input.required<Outgoing>();

  protected readonly channels = translatedOptions(() => this.outgoing().channels, 'send.channel');

  constructor() {
    const sender = inject(LetterSender);
    const taken = computed(() => sender.lastHandOver(this.outgoing())?.channel);
    effect(() => {
      const channel = taken();
      if (channel) untracked(() => this.fields().channel().value.set(channel));
    });
  }
}
