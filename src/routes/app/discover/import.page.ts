import { Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslocoPipe } from '@jsverse/transloco';
import { DeviceFilePicker } from '../../../services/app/device/file-picker.ts';
import { Selection } from '../../../services/app/discover/selection.ts';
import { SiteImporter } from '../../../services/app/discover/site-importer.ts';
import { FormError } from '../components/form-error.ts';
import { Notice } from '../components/notice.ts';
import { Page } from '../components/page.ts';
import { SearchBox } from '../components/search-box.ts';
import { CandidateList } from './candidate-list.ts';
import { SelectionButton } from './selection-button.ts';

/** Android and Windows give a CSV file any of these types. */
const FILE_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];
const SEARCH_FROM = 12;

@Component({
  selector: 'app-import-page',
  imports: [
    CandidateList,
    FormError,
    IonButton,
    Notice,
    Page,
    SearchBox,
    SelectionButton,
    TranslocoPipe,
  ],
  templateUrl: './import.page.html',
})
export class ImportPage {
  readonly #picker = inject(DeviceFilePicker);

  protected readonly importer = new SiteImporter();
  protected readonly selection = inject(Selection);
  protected readonly pasted = signal('');
  protected readonly filter = signal('');
  protected readonly searchable = computed(() => this.importer.candidates().length >= SEARCH_FROM);

  readonly #matching = computed(() => {
    const text = this.filter().trim().toLowerCase();
    return this.importer
      .candidates()
      .filter(({ name, detail }) => `${name} ${detail}`.toLowerCase().includes(text));
  });
  protected readonly known = computed(() => this.#matching().filter((row) => row.companyId));
  protected readonly unknown = computed(() => this.#matching().filter((row) => !row.companyId));

  protected async chooseFile(): Promise<void> {
    const [file] = await this.#picker.pick(FILE_TYPES);
    if (file) await this.importer.read(file);
  }

  protected async readPasted(): Promise<void> {
    await this.importer.read(new Blob([this.pasted()]));
    if (this.importer.result()?.hadPasswords) this.pasted.set('');
  }

  protected startAgain(): void {
    this.importer.result.set(undefined);
    this.filter.set('');
  }
}
