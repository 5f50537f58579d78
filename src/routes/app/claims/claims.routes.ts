import type { Routes } from '@angular/router';

export const claimRoutes: Routes = [
  { path: '', loadComponent: async () => (await import('./claim-list.page.ts')).ClaimListPage },
  {
    path: ':id',
    loadComponent: async () => (await import('./claim-detail.page.ts')).ClaimDetailPage,
  },
];
