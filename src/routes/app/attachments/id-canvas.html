<p class="soft">{{ 'idEditor.help' | transloco }}</p>
<div
  class="stage"
  (pointerdown)="draw($event)"
  (pointermove)="drag($event)"
  (pointerup)="release()"
  (pointercancel)="release()"
>
  <canvas #canvas role="img" [attr.aria-label]="'idEditor.picture' | transloco"></canvas>
  @for (box of copy().boxes; track $index) {
    <button
      #boxButton
      type="button"
      class="box"
      aria-describedby="box-keys"
      [attr.aria-label]="'idEditor.box' | transloco: { number: $index + 1 }"
      [attr.aria-pressed]="$index === selected()"
      [style.left.%]="box.x * 100"
      [style.top.%]="box.y * 100"
      [style.width.%]="box.width * 100"
      [style.height.%]="box.height * 100"
      (focus)="selected.set($index)"
      (keydown)="press($event, box)"
      (pointerdown)="grab($event, $index, box)"
    >
      <span class="corner"></span>
    </button>
  }
</div>
<div class="cluster apart">
  <button #addButton type="button" class="link" (click)="addInMiddle()">
    {{ 'idEditor.addBox' | transloco }}
  </button>
  @if (copy().boxes.length > 0) {
    <button type="button" class="link" (click)="remove()">
      {{ 'idEditor.removeBox' | transloco }}
    </button>
  }
</div>
<p id="box-keys" class="small">{{ 'idEditor.keys' | transloco }}</p>
