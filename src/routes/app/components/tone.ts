/** The values of `data-tone` in the theme. */
export type Tone = 'info' | 'neutral' | 'warning' | 'danger' | 'success';
