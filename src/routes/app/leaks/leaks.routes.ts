import type { Routes } from '@angular/router';

export const leakRoutes: Routes = [
  { path: '', loadComponent: async () => (await import('./leaks.page.ts')).LeaksPage },
  { path: 'add', loadComponent: async () => (await import('./add-email.page.ts')).AddEmailPage },
  {
    path: 'confirm/:id',
    loadComponent: async () => (await import('./confirm-email.page.ts')).ConfirmEmailPage,
  },
  { path: ':id', loadComponent: async () => (await import('./leak.page.ts')).LeakPage },
];
