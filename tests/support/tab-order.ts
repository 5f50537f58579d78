/** Runs in the page. A dialog or a sheet, while it is open, is all that the keyboard may reach. */
function watchFocus() {
  const CONTROLS = 'a[href], button, input, select, textarea, summary, [role=switch]';
  const last = (selector) => [...document.querySelectorAll(selector)].at(-1);
  const parentOf = (node) => node.assignedSlot ?? node.parentNode ?? node.host;
  const lineOf = (node) => (node ? [node, ...lineOf(parentOf(node))] : []);
  const within = (root) =>
    [...root.querySelectorAll('*')].flatMap((one) => [
      one,
      ...(one.shadowRoot ? within(one.shadowRoot) : []),
    ]);
  const focused = ({ activeElement: active } = document) =>
    active.shadowRoot?.activeElement ? focused(active.shadowRoot) : active;
  const nameOf = (control) => {
    const host = control.getRootNode().host ?? control.labels?.[0] ?? control;
    return `${host.localName} "${host.ariaLabel ?? host.textContent.trim().slice(0, 40)}"`;
  };

  const overlay = last('ion-alert') ?? last('ion-modal');
  const front = last('.ion-page:not(.ion-page-hidden):has(> app-page)');
  const tabBar = front.closest('ion-tabs')?.querySelector('ion-tab-bar');
  const scopes = overlay ? [overlay] : [front, tabBar].filter(Boolean);
  const isInScope = (node) => lineOf(node).some((outer) => scopes.includes(outer));
  const controls = scopes
    .flatMap(within)
    .filter((one) => one.matches(CONTROLS) && !one.disabled && one.checkVisibility());

  const isMarked = (control) =>
    [control, control.getRootNode().host, control.closest('.chip')].some((one) => {
      const style = one && getComputedStyle(one);
      return style && style.outlineStyle !== 'none' && parseFloat(style.outlineWidth) >= 2;
    });
  const isInSight = (control) => {
    const { left, right, top, bottom } = control.getBoundingClientRect();
    const owner = control.getRootNode().host ?? control;
    // Of a tall control a part is enough: the browser shows only a text area's first line.
    const heights = bottom - top > 100 ? [0.1, 0.5, 0.9] : [0.5];
    return heights.some((share) => {
      const hit = document.elementFromPoint((left + right) / 2, top + share * (bottom - top));
      return lineOf(hit).includes(owner) || hit?.matches('footer.shielded');
    });
  };

  const faults = new Set();
  const reached = [];
  if (!isInScope(focused())) faults.add('the focus starts outside the screen');
  if (controls.length === 0) faults.add('nothing leads on from here');

  return {
    /** A date takes four presses. */
    limit: 4 * controls.length + 10,
    /** Gives whether the round is complete. */
    async note() {
      await new Promise(requestAnimationFrame);
      const control = focused();
      if (control === document.body || control === reached.at(-1)) return false;
      if (control === reached[0]) return true;
      reached.push(control);
      if (!isInScope(control)) faults.add(`outside the screen: ${nameOf(control)}`);
      else if (!isMarked(control)) faults.add(`no focus mark: ${nameOf(control)}`);
      else if (!isInSight(control)) faults.add(`covered: ${nameOf(control)}`);
      return false;
    },
    faults() {
      // Arrow keys lead to the other radio buttons of a group.
      const isReached = (control) =>
        reached.some(
          (one) => one === control || (one.type === 'radio' && one.name === control.name),
        );
      const missed = controls.filter((control) => control.isConnected && !isReached(control));
      return [...faults, ...missed.map((control) => `never reached: ${nameOf(control)}`)];
    },
  };
}

/** Goes once around the screen with Tab, and gives what a user of the keyboard would run into. */
export async function tabOrderFaults(page) {
  const watch = await page.evaluateHandle(watchFocus);
  for (let left = await watch.evaluate(({ limit }) => limit); left > 0; left -= 1) {
    await page.keyboard.press('Tab');
    if (await watch.evaluate((watch) => watch.note())) break;
  }
  return watch.evaluate((watch) => watch.faults());
}
