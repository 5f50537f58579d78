import { StatusBar, Style } from '@capacitor/status-bar';

export function matchStatusBarToTheme(): void {
  const dark = matchMedia('(prefers-color-scheme: dark)');
  const apply = (): void =>
    void StatusBar.setStyle({ style: dark.matches ? Style.Dark : Style.Light });
  dark.addEventListener('change', apply);
  apply();
}
