import { inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';

/** A parameter of the screen's address, from its path or its query; '' if there is none. */
export function routeParam(name: string): string {
  const { paramMap, queryParamMap } = inject(ActivatedRoute).snapshot;
  return paramMap.get(name) ?? queryParamMap.get(name) ?? '';
}
