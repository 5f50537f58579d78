import { provideAppInitializer, type EnvironmentProviders, type Provider } from '@angular/core';
import { RouteReuseStrategy } from '@angular/router';
import { AngularDelegate, ConfigToken } from '@ionic/angular/common';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { NavController } from '@ionic/angular/nav-controller';
import { initialize, type IonicConfig } from '@ionic/core/components';
import { HistoryNavController } from './history-nav-controller.ts';

const CONFIG: IonicConfig = { focusManagerPriority: ['heading', 'content'] };

/** As `provideIonicAngular`, without the modal and popover that it adds to the first load (20 kB). */
export function provideIonic(): (Provider | EnvironmentProviders)[] {
  return [
    AngularDelegate,
    { provide: ConfigToken, useValue: CONFIG },
    { provide: NavController, useClass: HistoryNavController },
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideAppInitializer(() => {
      document.documentElement.classList.add('ion-ce');
      initialize(CONFIG);
    }),
  ];
}
