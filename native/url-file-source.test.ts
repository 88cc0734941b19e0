import { yieldToEventLoop } from '@/core/yield-to-event-loop';

import { createUrlFileSource, type LinkingModule } from './url-file-source';

function createTestSource() {
  let latestUrl: string | null = null;
  let urlListener: (event: { url: string }) => void = () => undefined;
  const linking: LinkingModule = {
    getLinkingURL: () => latestUrl,
    clearInitialURL: () => (latestUrl = null),
    addEventListener: (_type, listener) => (urlListener = listener),
  };
  const source = createUrlFileSource(
    linking,
    (uri) => Promise.resolve(uri === null ? [] : [{ uri, name: 'Form.pdf', size: 1 }]),
    jest.fn(),
  );
  const receivedUris: string[] = [];
  return {
    subscribe: () => source.subscribe((files) => receivedUris.push(...files.map(({ uri }) => uri))),
    startActivity: (url: string) => (latestUrl = url),
    emitUrl(url: string) {
      latestUrl = url;
      urlListener({ url });
    },
    listReceivedUris: () => yieldToEventLoop().then(() => receivedUris),
  };
}

describe('createUrlFileSource', () => {
  it('reports the file of the launch URL', async () => {
    const source = createTestSource();

    source.startActivity('content://mail/1');
    source.subscribe();

    expect(await source.listReceivedUris()).toEqual(['content://mail/1']);
  });

  it('reports the file of a second activity in the same runtime', async () => {
    const source = createTestSource();
    const unsubscribe = source.subscribe();
    unsubscribe();

    source.startActivity('content://mail/2');
    source.subscribe();

    expect(await source.listReceivedUris()).toEqual(['content://mail/2']);
  });

  it('does not report the file of a url event again on the next subscription', async () => {
    const source = createTestSource();
    const unsubscribe = source.subscribe();
    source.emitUrl('content://mail/3');
    unsubscribe();

    source.subscribe();

    expect(await source.listReceivedUris()).toEqual(['content://mail/3']);
  });
});
