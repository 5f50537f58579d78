import { appPlugins, networkStatus } from './app-plugins.ts';
import { filePlugins } from './file-plugins.ts';
import { notificationsPlugin } from './notifications-plugin.ts';
import { Rejection } from './rejection.ts';
import { APP_ORIGIN, bridgeScript, localServer } from './web-view.ts';

/** The native half of the bridge. Its state outlives a page, as a phone's outlives the web view. */
export class Phone {
  calls = [];
  faults = [];
  preferences = new Map();
  files = new Map();
  shared = [];
  notifications = { permission: 'prompt', userAllows: true, pending: [], shown: [] };
  /** Set it to have the next camera, picker or share sheet end in `cancel`, `deny` or `never`. */
  nextSheet = undefined;
  #listeners = [];
  #retained = [];

  constructor(page, platform, { withFirebase }) {
    Object.assign(this, { page, platform });
    this.plugins = {
      ...appPlugins(this, withFirebase),
      ...filePlugins(this),
      LocalNotifications: notificationsPlugin(this),
    };
  }

  async install(apiUrl) {
    const context = this.page.context();
    await context.route(`${APP_ORIGIN}/**`, localServer(apiUrl, this.files));
    // The test's server is on loopback, which Chromium opens to a page only with leave.
    await context.grantPermissions(['local-network-access']);
    await context.exposeFunction('toPhone', (message) => this.#receive(message));
    await context.addInitScript(bridgeScript(this.platform, this.plugins));
  }

  callsTo(plugin, method) {
    return this.calls
      .filter((call) => call.pluginId === plugin && (!method || call.methodName === method))
      .map(({ options }) => options);
  }

  /** With `retain`, an event that nobody listens to waits for the first listener. */
  async emit(pluginId, eventName, data, { retain = false } = {}) {
    const listeners = this.#listeners.filter(({ key }) => key === `${pluginId}.${eventName}`);
    if (retain && listeners.length === 0) this.#retained.push({ pluginId, eventName, data });
    for (const { callbackId } of listeners) {
      const result = { callbackId, pluginId, success: true, save: true, data };
      await this.page.evaluate((result) => window.Capacitor.fromNative(result), result);
    }
  }

  resume() {
    return this.emit('App', 'resume');
  }

  openLink(url) {
    return this.emit('App', 'appUrlOpen', { url }, { retain: true });
  }

  tapNotification(notification) {
    const action = { actionId: 'tap', notification };
    return this.emit('LocalNotifications', 'localNotificationActionPerformed', action, {
      retain: true,
    });
  }

  async pressBack() {
    if (!this.#listeners.some(({ key }) => key === 'App.backButton')) return this.page.goBack();
    await this.emit('App', 'backButton', { canGoBack: true });
    return this.page.evaluate(() => window.Capacitor.triggerEvent('backbutton', 'document'));
  }

  async showKeyboard(keyboardHeight) {
    const { width, height } = this.page.viewportSize();
    await this.page.evaluate(() => window.Capacitor.triggerEvent('keyboardWillShow', 'window'));
    await this.page.setViewportSize({ width, height: height - keyboardHeight });
    await this.emit('Keyboard', 'keyboardDidShow', { keyboardHeight });
  }

  async closeApp() {
    await this.page.goto('about:blank');
    this.#listeners = [];
  }

  async #receive(message) {
    const { type, callbackId, pluginId, methodName, options, now } = message;
    if (type === 'load') this.#listeners = [];
    if (type === 'online' || type === 'offline')
      await this.emit('Network', 'networkStatusChange', networkStatus(type === 'online'));
    if (!pluginId || pluginId === 'Console') return undefined;
    if (methodName === 'addListener') return this.#listen(message);
    this.calls.push(message);
    const answer = { callbackId, pluginId, methodName, save: false };
    try {
      return {
        ...answer,
        success: true,
        data: await this.plugins[pluginId][methodName](options, now),
      };
    } catch (error) {
      if (error instanceof Rejection)
        return { ...answer, success: false, error: { message: error.message, code: error.code } };
      if (!/closed|destroyed/.test(error.message)) this.faults.push(error.message);
      return undefined;
    }
  }

  async #listen({ pluginId, callbackId, options: { eventName } }) {
    this.#listeners.push({ key: `${pluginId}.${eventName}`, callbackId });
    for (const event of this.#retained.splice(0))
      await this.emit(event.pluginId, event.eventName, event.data, { retain: true });
  }
}
