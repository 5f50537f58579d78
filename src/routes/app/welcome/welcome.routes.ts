import type { Routes } from '@angular/router';
import { signedOut } from '../guards.ts';
import { WelcomePage } from './welcome.page.ts';

/** The screens outside the tabs. Welcome is eager, as it is the first that a new visitor sees. */
export const welcomeRoutes: Routes = [
  { path: 'welcome', component: WelcomePage, canActivate: [signedOut] },
];
