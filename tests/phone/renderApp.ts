import { screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { queryClient } from '@/lib/queryClient';
import { supabase } from '@/lib/supabase';
import { beginSession, signOut, useSession } from '@/store/session';

// A finite `gcTime` schedules timers that would keep Jest from exiting.
queryClient.setQueryDefaults([], { gcTime: Infinity });

/** Signs in as `caller`, unless already signed in as them. A caller without an email stays signed out. */
export async function switchUser({ email, password }) {
  if (useSession.getState().login?.email === email) return;
  await signOut();
  if (!email) return;
  const { data, error } = await supabase().auth.signInWithPassword({ email, password });
  if (error) throw error;
  await beginSession(data.user);
}

/** Launches the app at `url`, and waits until the screen has no request in flight and no skeleton. */
export async function renderApp(url) {
  queryClient.clear();
  renderRouter('app', { initialUrl: url });
  // `renderRouter` installs fake timers, but requests to Supabase need real ones.
  jest.useRealTimers();
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });
}

/** Stops the token refresh timer, which would keep Jest from exiting. */
export async function stopApp() {
  await signOut();
  await supabase().auth.stopAutoRefresh();
}
