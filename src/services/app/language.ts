import { inject, Service, signal, type EnvironmentProviders, type Provider } from '@angular/core';
import {
  provideTransloco,
  TRANSLOCO_TRANSPILER,
  TranslocoService,
  type TranspileParams,
} from '@jsverse/transloco';
import type { Problem } from '../../shared/contracts/errors.ts';
import { ENGLISH } from '../../shared/messages/english.ts';
import {
  DEFAULT_LANGUAGE,
  INTERFACE_LANGUAGES,
  interfaceLanguageFor,
} from '../../shared/messages/languages.ts';
import { formatMessage, type Values } from '../../utils/format.ts';
import { flattenMessages, type MessageTree } from '../../utils/messages.ts';
import { DeviceStorage } from './device/storage.ts';
import { fetchAsset } from './fetch-asset.ts';

const current = signal(DEFAULT_LANGUAGE);

export function provideLanguages(): (Provider | EnvironmentProviders)[] {
  const transpile = ({ value, params }: TranspileParams<string>): string =>
    formatMessage(current(), value, params);
  return [
    provideTransloco({
      config: {
        availableLangs: [...INTERFACE_LANGUAGES],
        reRenderOnLangChange: true,
        flatten: { aot: true },
      },
    }),
    { provide: TRANSLOCO_TRANSPILER, useValue: { transpile } },
  ];
}

/** The interface's language. English is bundled; any other is fetched when it is chosen. */
@Service()
export class Language {
  readonly #transloco = inject(TranslocoService);
  readonly #storage = inject(DeviceStorage);
  readonly current = current.asReadonly();

  async start(): Promise<void> {
    const chosen = this.#storage.get<string>('device:language');
    const wishes = chosen ? [chosen] : navigator.languages;
    // Offline, a language that was never loaded leaves the app in English.
    await this.#use(interfaceLanguageFor(wishes)).catch(() => this.#use(DEFAULT_LANGUAGE));
  }

  async choose(language: string): Promise<void> {
    await this.#use(language);
    await this.#storage.set('device:language', language);
  }

  /** Inside `computed`, the text follows a change of language. */
  translate(key: string, values?: Values): string {
    return this.#transloco.translate(key, values, current());
  }

  describe({ code, values }: Problem): string {
    return this.translate(`errors.${code}`, values);
  }

  async #use(language: string): Promise<void> {
    const files: MessageTree[] =
      language === DEFAULT_LANGUAGE
        ? Object.values(ENGLISH)
        : await Promise.all(
            Object.keys(ENGLISH).map((name) =>
              fetchAsset<MessageTree>(`messages/${language}/${name}.json`),
            ),
          );
    this.#transloco.setTranslation(flattenMessages(files), language, { emitChange: false });
    current.set(language);
    this.#transloco.setActiveLang(language);
    document.documentElement.lang = language;
  }
}
