import { redirectSystemPath } from '@/app/+native-intent';

const FILE_URLS = ['file:///Documents/Inbox/form.pdf', 'content://mail/1', 'cachetsign://expo-sharing'];

describe('redirectSystemPath', () => {
  it.each(FILE_URLS)('starts at the root route for %s', (path) => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
  });

  it.each(FILE_URLS)('stays on the current route for %s', (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });

  it('leaves a sign-in link to the router', () => {
    const path = 'cachetsign://verify?token=ABCD';

    expect(redirectSystemPath({ path, initial: true })).toBe(path);
  });
});
