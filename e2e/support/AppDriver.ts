import { type APIRequestContext, expect, type Page, request } from '@playwright/test';

import { enterCode, submitPassword } from './auth';

interface SignInOptions {
  url?: string;
  /** The start of a centre's name, or "all". Null stops at the centre picker. */
  centre?: string | null;
  tourDone?: boolean;
}

/** Sets up the server and the app for a test, through the dev routes and the automation bridge. */
export class AppDriver {
  private isScenarioLoaded = false;

  constructor(
    private readonly page: Page,
    readonly apiUrl: string,
  ) {}

  /** Resets the server's data. `now` is a Sydney time (`HH:MM`) or an ISO instant. */
  async loadScenario(name: 'demo' | 'long-content' | 'empty' = 'demo', now?: string) {
    await this.callDevRoute('scenario', { name, now });
    this.isScenarioLoaded = true;
  }

  /** Opens the app with a session already started. Loads the demo scenario if none is loaded. */
  async signIn(username: string, { url = '/', centre = '', tourDone = true }: SignInOptions = {}) {
    const { token, user } = await this.createSession(username, tourDone);
    const centreSelection =
      centre === null || centre === 'all'
        ? centre
        : user.memberships.find((entry) => entry.centre.name.startsWith(centre)).centre.id;

    await this.page.goto('/');
    await this.page.waitForFunction(() => window.automation);
    await this.page.evaluate((session) => window.automation.startSession(session), {
      token,
      user,
      centreSelection,
      isDeviceTourDone: tourDone,
    });

    if (centreSelection && tourDone) {
      await expect(this.page.getByRole('tab', { name: 'More' })).toBeVisible();
      if (url !== '/') await this.navigate(url);
    }
  }

  /** Signs in through the Sign-in and Code screens. Sign-in must be on screen. */
  async signInWithForm(username: string) {
    await submitPassword(this.page, username);
    await expect(this.page.getByText('Enter your code')).toBeVisible();
    await enterCode(this.page, await this.readSmsCode());
  }

  async signOut() {
    await this.navigate('/settings');
    await this.page.getByRole('button', { name: 'Sign out', exact: true }).click();
    await this.page.getByRole('button', { name: 'Yes, sign out' }).click();
  }

  async navigate(url: string) {
    await this.page.evaluate((href) => window.automation.router.navigate(href), url);
  }

  /** Returns to the tabs. */
  async dismissScreens() {
    await this.page.evaluate(() => {
      const { router } = window.automation;
      if (router.canDismiss()) router.dismissAll();
    });
  }

  async setFault(mode: 'none' | 'forbidden' | 'timeout' | 'offline') {
    await this.callDevRoute('faults', { mode });
  }

  async setCentreSystemMode(mode: 'normal' | 'error' | 'html') {
    await this.page.request.post(`${this.apiUrl}/dev/centre-system/mode`, { form: { mode } });
  }

  async readSmsCode(): Promise<string> {
    await expect.poll(() => this.callDevRoute('sms')).not.toHaveLength(0);
    const [newestMessage] = await this.callDevRoute('sms');
    return newestMessage.code;
  }

  /** An API client with a session of its own, as on a colleague's phone. */
  async createApiClient(username: string): Promise<APIRequestContext> {
    const { token } = await this.createSession(username, true);
    return request.newContext({
      baseURL: this.apiUrl,
      extraHTTPHeaders: { Authorization: `Bearer ${token}` },
    });
  }

  /** Sends a GET to `/dev/<name>`, or a POST when there is `data`. */
  async callDevRoute(name: string, data?: object) {
    const response = await this.page.request.fetch(`${this.apiUrl}/dev/${name}`, {
      method: data ? 'POST' : 'GET',
      data,
      failOnStatusCode: true,
      // The server can close an idle connection just as it is reused.
      maxRetries: 1,
      timeout: 60_000,
    });
    return response.json();
  }

  private async createSession(username: string, tourDone: boolean) {
    if (!this.isScenarioLoaded) await this.loadScenario();
    return this.callDevRoute('session', { username, tourDone });
  }
}
