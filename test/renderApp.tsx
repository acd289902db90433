import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';

import { createFakeServices, type FakeServicesOptions } from './fakes/services';

/** Starts the whole app on `services`, as a link to `path` would. Call it again to restart. */
export async function startApp(services: ReturnType<typeof createFakeServices>, path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `pinfolk:/${path}` : null);
  const view = await render(<App services={services} />);
  await waitFor(() => expect(screen.getAllByRole('button')).not.toHaveLength(0));
  return { services, user: userEvent.setup(), unmount: view.unmount };
}

export function renderApp({ path, ...options }: FakeServicesOptions & { path?: string } = {}) {
  return startApp(createFakeServices(options), path);
}
