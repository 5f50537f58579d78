import type { Routes } from '@angular/router';

export const claimRoutes: Routes = [];
