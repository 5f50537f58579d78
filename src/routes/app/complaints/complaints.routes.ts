import type { Routes } from '@angular/router';

export const complaintRoutes: Routes = [
  {
    path: 'complaints',
    loadComponent: () => import('./complaint-list.page.ts').then((file) => file.ComplaintListPage),
  },
  {
    path: 'complaints/new',
    loadComponent: () =>
      import('./complaint-composer.page.ts').then((file) => file.ComplaintComposerPage),
  },
  {
    path: 'complaints/:id',
    loadComponent: () => import('./complaint.page.ts').then((file) => file.ComplaintPage),
  },
];
