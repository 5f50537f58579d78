// The build puts this in place of Ionicons' element, which brings a second Stencil runtime (8 kB).
export { defineCustomElement } from '@ionic/core/components/ion-icon.js';
