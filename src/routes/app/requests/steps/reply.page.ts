import { Component, computed } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslocoPipe } from '@jsverse/transloco';
import { Form } from '../../../../services/app/form.ts';
import { replySchema } from '../../../../shared/contracts/request-steps.contract.ts';
import { allowedReplies } from '../../../../shared/rules/request-moves.ts';
import { REFUSAL_REASONS } from '../../../../shared/rules/request-types.ts';
import { ChoiceField } from '../../components/choice-field.ts';
import { DayPipe } from '../../components/day.pipe.ts';
import { FormError } from '../../components/form-error.ts';
import { translatedOptions } from '../../components/options.ts';
import { Page } from '../../components/page.ts';
import { SelectField } from '../../components/select-field.ts';
import { TextField } from '../../components/text-field.ts';
import { RequestScreen } from '../request-screen.ts';

const takesReason = (kind: string): boolean => kind === 'refused' || kind === 'partial';

/** The date stands beside Save: left at today unseen, it could make a timely answer look late. */
@Component({
  selector: 'app-reply-page',
  imports: [
    ChoiceField,
    DayPipe,
    FormError,
    IonButton,
    Page,
    SelectField,
    TextField,
    TranslocoPipe,
  ],
  template: `
    <app-page [back]="path" [heading]="'reply.title' | transloco" [data]="[query]">
      @if (request()) {
        <app-choice-field
          [field]="form.fields.kind"
          [label]="'reply.question' | transloco"
          [options]="kinds()"
        />
        @if (takesReason()) {
          <app-select-field
            [field]="form.fields.reason"
            [label]="'reply.reason' | transloco"
            [options]="reasons()"
          />
        }
        <app-text-field
          kind="multiline"
          [field]="form.fields.note"
          [label]="'requests.note' | transloco"
          [hint]="'reply.noteHint' | transloco"
        />
      }
      @if (request()?.legalDeadline; as deadline) {
        <div footer class="stack tight">
          @if (form.model().kind === 'extension') {
            <app-choice-field
              look="chips"
              [field]="form.fields.inTime"
              [label]="'reply.inTime' | transloco: { day: deadline | day }"
              [options]="yesOrNo()"
            />
          } @else {
            <app-text-field
              kind="date"
              [field]="form.fields.repliedAt"
              [label]="'reply.date' | transloco"
            />
          }
          <app-form-error [message]="form.error()" />
          <ion-button [attr.aria-busy]="form.busy()" (click)="save()">{{
            'common.save' | transloco
          }}</ion-button>
        </div>
      }
    </app-page>
  `,
})
export class ReplyPage extends RequestScreen {
  protected readonly yesOrNo = translatedOptions(() => ['yes', 'no'], 'common');
  protected readonly reasons = translatedOptions(
    () => ['refusal', ...REFUSAL_REASONS],
    'followUp.kind',
  );
  protected readonly kinds = translatedOptions(() => {
    const request = this.request();
    return request ? allowedReplies(request) : [];
  }, 'reply.kind');
  protected readonly takesReason = computed(() => takesReason(this.form.model().kind));

  protected readonly form = new Form({
    keepAs: `reply:${this.id}`,
    initial: {
      kind: '',
      reason: 'refusal',
      repliedAt: this.account.today(),
      inTime: 'yes',
      note: '',
    },
    schema: replySchema,
    toBody: ({ kind, reason, repliedAt, inTime, note }) => ({
      kind,
      note,
      reason: takesReason(kind) ? REFUSAL_REASONS.find((known) => known === reason) : undefined,
      ...(kind === 'extension' ? { inTime: inTime === 'yes' } : { repliedAt }),
    }),
  });

  protected save(): Promise<void> {
    return this.leaveAfter(
      this.form.submit((reply) => this.requests.record(this.id, 'replies', reply)),
    );
  }
}
