import { Injectable } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';

type GoingBack = Parameters<NavController['navigateBack']>;

function lastVisitOf(url: string): NavigationHistoryEntry | undefined {
  if (!('navigation' in window)) return undefined;
  const pathOf = (address: string): string => new URL(address, location.href).pathname;
  return navigation
    .entries()
    .slice(0, navigation.currentEntry?.index)
    .findLast((entry) => entry.sameDocument && entry.url && pathOf(entry.url) === pathOf(url));
}

/** Ionic goes back by adding to the browser's history, whose Back then reopens the screen just left. */
@Injectable()
export class HistoryNavController extends NavController {
  override async navigateBack(...[url, options]: GoingBack): Promise<boolean> {
    if (PHONE_BUILD) return super.navigateBack(url, options);
    const visit = typeof url === 'string' ? lastVisitOf(url) : undefined;
    if (!visit) return super.navigateBack(url, { ...options, replaceUrl: true });
    this.setDirection('back');
    // By key, so that a double tap goes no further than a single one.
    const arrived = await navigation.traverseTo(visit.key).finished?.catch(() => undefined);
    return arrived !== undefined;
  }
}
