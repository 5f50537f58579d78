/** Catches the `mailto:` links that the app opens, as if no mail app were installed. */
export async function catchMailLinks(page) {
  const mails = [];
  await page.exposeFunction('mailLinkOpened', (href) => {
    const { pathname, search } = new URL(href);
    const fields = search
      .slice(1)
      .split('&')
      .map((pair) => pair.split('=').map(decodeURIComponent));
    mails.push({ href, to: decodeURIComponent(pathname), ...Object.fromEntries(fields) });
  });
  await page.addInitScript(() => {
    const { click } = HTMLAnchorElement.prototype;
    HTMLAnchorElement.prototype.click = function () {
      return this.protocol === 'mailto:' ? window.mailLinkOpened(this.href) : click.call(this);
    };
  });
  return mails;
}

/** Notes the outside pages that the app opens, and loads none. */
export async function catchPages(page) {
  const urls = [];
  await page.exposeFunction('pageOpened', (url) => void urls.push(url));
  await page.addInitScript(() => void (window.open = (url) => void window.pageOpened(url)));
  return urls;
}

/** Counts what the user taps. */
export async function countTaps(page) {
  const taps = { count: 0 };
  await page.exposeFunction('tapped', () => void (taps.count += 1));
  await page.addInitScript(() => addEventListener('pointerdown', () => window.tapped(), true));
  return taps;
}
