import type { Routes } from '@angular/router';

export const leakRoutes: Routes = [];
