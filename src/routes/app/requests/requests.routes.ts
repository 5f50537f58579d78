import type { Routes } from '@angular/router';
import { RequestListPage } from './request-list.page.ts';

export const requestRoutes: Routes = [{ path: '', component: RequestListPage }];
