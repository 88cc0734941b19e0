import { renderComponent } from '@/dev/testing/render-component';

import { CrashScreen } from './CrashScreen';

it('reports the error once', async () => {
  const error = new Error('Rendering failed');

  const { crashReporter } = await renderComponent(<CrashScreen error={error} onRetry={jest.fn()} />);

  expect(crashReporter.reportedErrors).toEqual([error]);
});
