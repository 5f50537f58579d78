import { inject, provideAppInitializer, provideBrowserGlobalErrorListeners } from '@angular/core';
import { bootstrapApplication } from '@angular/platform-browser';
import { provideRouter, RouteReuseStrategy } from '@angular/router';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideIonicAngular } from '@ionic/angular/provide';
import { appRoutes } from './routes/app/app.routes.ts';
import { Root } from './routes/app/root.ts';
import { providePlatform } from './services/app/device/providers.ts';
import { DeviceStorage } from './services/app/device/storage.ts';
import { Language, provideLanguages } from './services/app/language.ts';

bootstrapApplication(Root, {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonicAngular({ focusManagerPriority: ['heading', 'content'] }),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideRouter(appRoutes),
    provideLanguages(),
    providePlatform(),
    provideAppInitializer(async () => {
      const language = inject(Language);
      await inject(DeviceStorage).load();
      await language.start();
    }),
  ],
}).catch(console.error);
