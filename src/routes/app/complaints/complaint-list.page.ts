import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslocoPipe } from '@jsverse/transloco';
import { flagOutline } from 'ionicons/icons';
import { ComplaintsState } from '../../../services/app/complaints/complaints.state.ts';
import { displayName } from '../../../shared/rules/request-overview.ts';
import { CompanyLabel } from '../components/company-label.ts';
import { DayPipe } from '../components/day.pipe.ts';
import { EmptyState } from '../components/empty-state.ts';
import { Page } from '../components/page.ts';
import { ComplaintBadge } from './complaint-badge.ts';

@Component({
  selector: 'app-complaint-list-page',
  imports: [CompanyLabel, ComplaintBadge, DayPipe, EmptyState, Page, RouterLink, TranslocoPipe],
  template: `
    <app-page back="/requests" [heading]="'complaints.list.title' | transloco" [data]="[list]">
      @if (list.value()?.length === 0) {
        <app-empty-state
          [icon]="icon"
          [heading]="'complaints.list.empty' | transloco"
          [text]="'complaints.list.emptyText' | transloco"
        />
      } @else if (list.value()) {
        <div class="rows">
          @for (item of list.value(); track item.id) {
            <a class="row" [routerLink]="item.id">
              <app-company-label [name]="displayName(item)" [detail]="item.authority.name">
                <app-complaint-badge [complaint]="item" />
                @if (item.fileBy) {
                  <span class="small">{{
                    'complaints.fileBy' | transloco: { day: (item.fileBy | day) }
                  }}</span>
                }
              </app-company-label>
            </a>
          }
        </div>
      }
    </app-page>
  `,
})
export class ComplaintListPage {
  protected readonly list = inject(ComplaintsState).list;
  protected readonly displayName = displayName;
  protected readonly icon = flagOutline;
}
