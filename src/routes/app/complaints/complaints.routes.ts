import type { Routes } from '@angular/router';

export const complaintRoutes: Routes = [];
