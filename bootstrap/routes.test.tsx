import { readdirSync } from 'node:fs';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { queueDraft } from '@/dev/testing/queued-packages';
import { seedSoftwareIdentity } from '@/dev/testing/seed-identities';
import { seedLibrary } from '@/dev/testing/seed-library';
import { seedAppearance } from '@/dev/testing/seed-signing';
import { seedTemplate } from '@/dev/testing/seed-templates';
import { createTestAccount, createTestUser } from '@/dev/testing/test-account';
import { createTestAdapters } from '@/dev/testing/test-adapters';
import { AppReactContext } from '@/hooks/use-app-context';
import { type AppContext, createAppContext } from '@/services/app-context';

/** Each round lets one more level of loading or measuring finish. */
const RENDER_ROUND_COUNT = 4;
const ROUND_DURATION_MS = 200;

const WINDOW_SIZES = [
  { device: 'a phone', width: 390, height: 844 },
  { device: 'a tablet', width: 1180, height: 820 },
];

const routeNames = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
  .map((path) => path.replace(/(\/index)?\.tsx$/, ''));

async function seedAccount() {
  const account = await createTestAccount();
  account.network.setOnline(false);
  await seedAppearance(account);
  await queueDraft(account);
  return {
    account,
    packageIds: await seedLibrary(account),
    identity: await seedSoftwareIdentity(account),
    template: await seedTemplate(account, 'Access request'),
  };
}

let seed: Awaited<ReturnType<typeof seedAccount>>;

beforeAll(async () => {
  seed = await seedAccount();
});

function getRouteUrl(routeName: string): string {
  const { draft, awaitingMe } = seed.packageIds;
  return `/${routeName}`
    .replace('[packageId]', routeName.endsWith('/prepare') ? draft : awaitingMe)
    .replace('[identityId]', seed.identity.id)
    .replace('[templateId]', seed.template.id);
}

async function createRouteContext(routeName: string): Promise<AppContext> {
  if (routeName === '(auth)/name')
    return createTestAccount({ user: { ...createTestUser(), displayName: '' } });
  return routeName.startsWith('(auth)') ? createAppContext(createTestAdapters()) : seed.account;
}

function listHostViews() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
}

/** A browser shows such text, and a phone does not. */
function listTextOutsideText(): unknown[] {
  return listHostViews()
    .filter(({ type }) => String(type) !== 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

/** The test renderer lays nothing out, so every view is told that it fills the window. */
function emitLayoutEvents(): void {
  const nativeEvent = { layout: { x: 0, y: 0, ...Dimensions.get('window') } };
  for (const view of listHostViews()) {
    if (view.props.onLayout) fireEvent(view, 'layout', { nativeEvent });
  }
}

async function renderRoute(routeName: string, context: AppContext) {
  const router = renderRouter('app', {
    initialUrl: getRouteUrl(routeName),
    wrapper: ({ children }) => <AppReactContext value={context}>{children}</AppReactContext>,
  });
  for (let round = 0; round < RENDER_ROUND_COUNT; round++) {
    act(emitLayoutEvents);
    await act(() => jest.advanceTimersByTimeAsync(ROUND_DURATION_MS));
    expect(listTextOutsideText()).toEqual([]);
  }
  return router;
}

describe.each(WINDOW_SIZES)("with React Native's components on $device", ({ width, height }) => {
  beforeAll(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));

  it.each(routeNames)('renders %s', async (routeName) => {
    const context = await createRouteContext(routeName);
    const reportError = jest.spyOn(context.crashReporter, 'reportError').mockClear();
    const logError = jest.spyOn(console, 'error').mockClear();

    const router = await renderRoute(routeName, context);

    expect([...reportError.mock.calls, ...logError.mock.calls]).toEqual([]);
    expect(router.getSegments().join('/')).toBe(routeName);
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  });
});
