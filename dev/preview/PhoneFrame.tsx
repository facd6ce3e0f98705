import { useState } from 'react';
import type { AppServices } from '../../src/services/types';
import accounts from '../accounts.json';

type DemoAccount = (typeof accounts)[number];

interface PhoneFrameProps {
  services: AppServices;
}

/** Shows the app in a phone-sized iframe beside the demo sign-in shortcuts. */
export function PhoneFrame({ services }: PhoneFrameProps) {
  const [launchCount, setLaunchCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState('');

  const appUrl = new URL(location.href);
  appUrl.searchParams.set('frame', '0');

  function restartApp() {
    setErrorMessage('');
    setLaunchCount(count => count + 1);
  }

  function resetApp() {
    localStorage.clear();
    restartApp();
  }

  async function signIn({ email, password }: DemoAccount) {
    const response = await fetch(`${services.apiBaseUrl}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password }),
    });
    if (!response.ok) {
      setErrorMessage(`POST /auth/login returned ${response.status}.`);
      return;
    }
    const { accessToken, refreshToken, user } = await response.json();
    localStorage.clear();
    await services.keystore.writeSecret(
      JSON.stringify({ accessToken, refreshToken, userId: user.id }),
    );
    restartApp();
  }

  return (
    <main className="preview">
      <iframe key={launchCount} title="Someday Isles" src={appUrl.href} />
      <aside>
        <h1>Someday Isles</h1>
        <p>Sign in with a demo account:</p>
        {accounts.map(account => (
          <button key={account.email} onClick={() => signIn(account)}>
            {account.role}
            <small>{account.email}</small>
          </button>
        ))}
        <button onClick={resetApp}>
          Start as a new user
          <small>Clears the data stored in this browser</small>
        </button>
        <p role="alert">{errorMessage}</p>
      </aside>
    </main>
  );
}
