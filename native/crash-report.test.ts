import { StorageError } from '@/core/storage-error';

import { type CrashEvent, filterCrashEvent, sendCrashEvent } from './crash-report';

const USER_ID = '6f1c1c0e-5a0b-4a53-9d57-3b1b6f0f2a11';
const DESTINATION = { apiKey: 'test-key', url: 'http://127.0.0.1:1' };
const FRAME = { file: 'main.jsbundle', method: 'signPackage', lineNumber: 1, columnNumber: 52_000 };
const ERROR = { errorClass: 'TypeError', errorMessage: '', type: 'expojs', stacktrace: [FRAME] };

function createEvent(overrides: Partial<CrashEvent> = {}): CrashEvent {
  return {
    app: { version: '1.0.0', type: 'ios', releaseStage: 'production' },
    errors: [ERROR],
    originalError: new TypeError(),
    severity: 'error',
    unhandled: true,
    ...overrides,
  };
}

describe('filterCrashEvent', () => {
  it('keeps the error class and the stack', () => {
    expect(filterCrashEvent(createEvent(), null).exceptions).toMatchObject([
      { errorClass: 'TypeError', stacktrace: [FRAME] },
    ]);
  });

  it('identifies the user by id only', () => {
    expect(filterCrashEvent(createEvent(), USER_ID).user).toEqual({ id: USER_ID });
  });

  it('sends the code of a coded error as its message', () => {
    const event = createEvent({ originalError: new StorageError('storageFull', 'Leave request.pdf') });

    expect(filterCrashEvent(event, null).exceptions).toMatchObject([{ message: 'storageFull' }]);
  });

  it.each<[string, object]>([
    ['the message', { errors: [{ ...ERROR, errorMessage: 'Cannot sign for Whitfield' }] }],
    ['the name of a thrown object', { errors: [{ ...ERROR, errorClass: 'Whitfield' }] }],
    ['a message line parsed as a frame', { errors: [{ ...ERROR, stacktrace: [{ file: 'Whitfield' }] }] }],
    ['breadcrumbs', { breadcrumbs: [{ message: 'Whitfield' }] }],
    ['the context', { context: 'Whitfield' }],
    ['device data', { device: { id: 'Whitfield' } }],
  ])('omits %s', (_description, overrides) => {
    expect(JSON.stringify(filterCrashEvent(createEvent(overrides), USER_ID))).not.toContain('Whitfield');
  });
});

describe('sendCrashEvent', () => {
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  it('posts the filtered event', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

    await sendCrashEvent(DESTINATION, createEvent(), USER_ID);

    expect(fetchSpy.mock.calls[0]?.[1]?.body).toContain(
      JSON.stringify(filterCrashEvent(createEvent(), USER_ID)),
    );
  });

  it('drops the event when the endpoint is unreachable', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

    await expect(sendCrashEvent(DESTINATION, createEvent(), USER_ID)).resolves.toBe(false);
  });

  it('drops the event when the endpoint does not respond', async () => {
    jest.useFakeTimers();
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(
        (_url, init) => new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
      );

    const result = sendCrashEvent(DESTINATION, createEvent(), USER_ID);
    jest.runAllTimers();

    await expect(result).resolves.toBe(false);
  });
});
