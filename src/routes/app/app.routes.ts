import type { Routes } from '@angular/router';
import { profileComplete, signedIn } from './guards.ts';
import { welcomeRoutes } from './welcome/welcome.routes.ts';

export const appRoutes: Routes = [
  { path: '', pathMatch: 'full', redirectTo: 'requests' },
  ...welcomeRoutes,
  {
    path: '',
    canActivate: [signedIn],
    canActivateChild: [profileComplete],
    loadChildren: () => import('./tabs/tabs.routes.ts').then((file) => file.tabRoutes),
  },
  { path: '**', redirectTo: 'requests' },
];
