import type { Routes } from '@angular/router';

export const discoverRoutes: Routes = [];
