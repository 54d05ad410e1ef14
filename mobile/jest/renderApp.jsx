import { createClient } from '@hopword/client';
import { render } from '@testing-library/react-native';
import { createFakeTeam, TEST_PASSWORD } from '../../test/fakeApi';
import App from '../App';
import { createFakeServices } from './createFakeServices';
import { advanceTime } from './interactions';

/** Leaves `services` as a phone on which `user` has signed in and synced. */
async function storeSession(services, user) {
  const client = createClient(services);
  await client.start();
  await client.auth.signIn({ email: user.email, password: TEST_PASSWORD });
  await client.resumeSync();
  client.pauseSync();
}

/** Starts the whole App on a phone with these services. Call it again for a cold restart. */
export async function launchApp(services) {
  const view = render(<App services={services} />);
  await advanceTime();
  return view;
}

/**
 * Creates a team (see `createFakeTeam` for `links` and `permissions`) and launches the App for it.
 * `signedInAs` is 'admin', 'member' or null. `beforeLaunch` receives the same object as the caller:
 * the team's fields and the phone's `services`.
 */
export async function renderApp({ signedInAs = 'admin', beforeLaunch, ...teamOptions } = {}) {
  const team = await createFakeTeam(teamOptions);
  const context = { ...team, services: createFakeServices(team.server) };
  if (signedInAs) await storeSession(context.services, team[signedInAs]);
  await beforeLaunch?.(context);
  await launchApp(context.services);
  return context;
}
