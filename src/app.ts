import { inject, provideAppInitializer, provideBrowserGlobalErrorListeners } from '@angular/core';
import { bootstrapApplication } from '@angular/platform-browser';
import { provideRouter } from '@angular/router';
import { appRoutes } from './routes/app/app.routes.ts';
import { provideIonic } from './routes/app/ionic.ts';
import { Root } from './routes/app/root.ts';
import { providePlatform } from './services/app/device/providers.ts';
import { DeviceStorage } from './services/app/device/storage.ts';
import { Language, provideLanguages } from './services/app/language.ts';

bootstrapApplication(Root, {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonic(),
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
