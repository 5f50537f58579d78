import { provideAppInitializer, type EnvironmentProviders, type Provider } from '@angular/core';
import { RouteReuseStrategy } from '@angular/router';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { NavController } from '@ionic/angular/nav-controller';
import { initialize } from '@ionic/core/components';
import { HistoryNavController } from './history-nav-controller.ts';

/** As `provideIonicAngular`, without the modal and popover that it adds to the first load (20 kB). */
export function provideIonic(): (Provider | EnvironmentProviders)[] {
  return [
    { provide: NavController, useClass: HistoryNavController },
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideAppInitializer(() => {
      document.documentElement.classList.add('ion-ce');
      initialize();
    }),
  ];
}
