import type { Routes } from '@angular/router';

export const discoverRoutes: Routes = [
  {
    path: 'discover',
    loadComponent: () => import('./discover.page.ts').then((file) => file.DiscoverPage),
  },
  {
    path: 'discover/import',
    loadComponent: () => import('./import.page.ts').then((file) => file.ImportPage),
  },
  {
    path: 'discover/review',
    loadComponent: () => import('./review.page.ts').then((file) => file.ReviewPage),
  },
  {
    path: 'queue',
    loadComponent: () => import('./queue.page.ts').then((file) => file.QueuePage),
  },
];
