import type { Locator, Page } from '@playwright/test';

import type { DevAddresses } from '@/dev/environment/dev-addresses';
import { DEFAULT_DEV_SETTINGS, type DevSettings } from '@/dev/environment/dev-settings';
import { getDeepLinkRoute } from '@/dev/environment/deep-link';
import { signInThroughInbox, type TestLogin } from '@/dev/environment/test-logins';
import { createMemoryDeviceStorage, takeStorageSnapshot } from '@/dev/fakes/device-storage';
import type { ComposedMail } from '@/dev/fakes/fake-mail-composer';
import type { NamedFile } from '@/dev/fakes/named-file.type';
import type { LaunchOptions } from '@/dev/preview/preview-controls.type';
import { createTestAdapters } from '@/dev/testing/test-adapters';
import type { AccountContext } from '@/services/account-context';
import { type AppContext, createAppContext } from '@/services/app-context';
import { openAccount } from '@/services/open-account';

/** One installation of the app, with its own storage, in its own browser context. */
export class AppInstance {
  readonly page: Page;
  /** The account that `signIn` uses. */
  readonly login: TestLogin;
  private readonly addresses: DevAddresses;
  private settings = DEFAULT_DEV_SETTINGS;
  private nextLaunch: Partial<LaunchOptions> = {};
  private isRunning = false;

  private constructor(page: Page, addresses: DevAddresses, login: TestLogin) {
    this.page = page;
    this.addresses = addresses;
    this.login = login;
  }

  static async install(page: Page, addresses: DevAddresses, login: TestLogin): Promise<AppInstance> {
    const app = new AppInstance(page, addresses, login);
    await page.exposeFunction('takeLaunchOptions', (): LaunchOptions => {
      const options = { addresses, settings: app.settings, ...app.nextLaunch };
      app.nextLaunch = {};
      return options;
    });
    return app;
  }

  /** A cold start at a route or a `cachetsign://` link. A running app is killed first. */
  async launch(
    url = '/',
    options: Pick<LaunchOptions, 'incomingFiles' | 'showsDevPanel'> = {},
  ): Promise<void> {
    this.nextLaunch = { ...this.nextLaunch, ...options };
    await this.page.goto(getDeepLinkRoute(url));
    await this.page.waitForFunction(() => 'previewControls' in window);
    this.isRunning = true;
  }

  /** Signs in without the screens. It takes effect at the next `launch`. */
  signIn(): Promise<void> {
    return this.runInNode((context) => signInThroughInbox(context, this.addresses.inboxUrl, this.login));
  }

  /**
   * Runs the app's services in Node on this device's data, to set up or inspect a state without the
   * screens. A running app is killed first, so call `launch` afterwards.
   */
  withAccount<Result>(task: (account: AccountContext) => Result | Promise<Result>): Promise<Result> {
    return this.runInNode(async (context) => {
      const { user } = context.deviceStores.session.getValue();
      if (!user) throw new Error('withAccount requires a signed-in app');
      return task(await openAccount(context, user));
    });
  }

  /** Applies at once to a running app, and to every later `launch`. */
  async updateSettings(changes: Partial<DevSettings>): Promise<void> {
    this.settings = { ...this.settings, ...changes };
    if (!this.isRunning) return;
    await this.page.evaluate((state) => window.previewControls.environment.settings.setState(state), changes);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.updateSettings({ isOnline });
  }

  /** Sets the `Clock` adapter, which keeps running. Timers and the server's clock are unaffected. */
  setTime(time: Date): Promise<void> {
    return this.updateSettings({ clockOffsetMs: time.getTime() - Date.now() });
  }

  /** Taps `trigger` and answers the Files or photo picker that it opens. */
  async chooseFiles(trigger: Locator, files: NamedFile[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(
      files.map(({ name, bytes }) => ({ name, mimeType: '', buffer: Buffer.from(bytes) })),
    );
  }

  /** "Open in" while the app runs. */
  openFiles(files: NamedFile[]): Promise<void> {
    return this.page.evaluate((value) => window.previewControls.environment.openFiles(value), files);
  }

  /** Opens a `cachetsign://` link or a route while the app runs. */
  openDeepLink(url: string): Promise<void> {
    return this.page.evaluate((value) => window.previewControls.openDeepLink(value), url);
  }

  enterBackground(): Promise<void> {
    return this.page.evaluate(() => window.previewControls.device.appLifecycle.enterBackground());
  }

  enterForeground(): Promise<void> {
    return this.page.evaluate(() => window.previewControls.device.appLifecycle.enterForeground());
  }

  /** Returns the oldest file given to the share sheet that no earlier call has returned. */
  waitForSharedFile(): Promise<NamedFile> {
    return this.waitForValue(() => window.previewControls.device.shareSheet.sharedFiles.shift());
  }

  /** Returns the oldest draft given to the mail composer that no earlier call has returned. */
  waitForComposedMail(): Promise<ComposedMail> {
    return this.waitForValue(() => window.previewControls.device.mailComposer.composedMails.shift());
  }

  private async waitForValue<Value>(findValue: () => Value | undefined): Promise<Value> {
    const value = await (await this.page.waitForFunction(findValue)).jsonValue();
    if (value === undefined) throw new Error('waitForFunction resolved without a value');
    return value;
  }

  private async runInNode<Result>(task: (context: AppContext) => Promise<Result>): Promise<Result> {
    if (this.isRunning) {
      this.nextLaunch.snapshot = await this.page.evaluate(() => window.previewControls.takeSnapshot());
      await this.page.goto('about:blank');
      this.isRunning = false;
    }
    const storage = createMemoryDeviceStorage(this.nextLaunch.snapshot);
    const context = await createAppContext({
      ...createTestAdapters({ apiBaseUrl: this.addresses.apiUrl }, storage),
      clock: { getCurrentTime: () => new Date(Date.now() + this.settings.clockOffsetMs) },
    });
    const result = await task(context);
    this.nextLaunch.snapshot = takeStorageSnapshot(storage);
    return result;
  }
}
