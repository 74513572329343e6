import { useEffect, useState } from 'react';
import { TEST_PASSWORD, testLogins } from '../../sample/testLogins';
import type { PreviewStatus } from '../../servers/createPreviewConfig';
import type { Fault } from '../../servers/fault';
import { storeSession } from '../device/storeSession';
import './desktopPreview.css';
import { OptionButtons } from './OptionButtons';
import { PhoneControls } from './PhoneControls';
import { fetchPreviewStatus, logInAs, setFault } from './previewApi';

const POLL_INTERVAL_MS = 1500;

const faultOptions: [string, Fault['kind'] | undefined][] = [
  ['Normal', undefined],
  ['Slow', 'delay'],
  ['Times out', 'hang'],
  ['Fails', 'fail'],
  ['Refuses', 'refuse'],
  ['Drops replies', 'dropReply'],
];

export function DesktopPreview() {
  const [status, setStatus] = useState<PreviewStatus>();
  const [launchCount, setLaunchCount] = useState(0);
  const [hasLoginFailed, setHasLoginFailed] = useState(false);
  const restartApp = () => setLaunchCount(count => count + 1);

  useEffect(() => {
    const pollStatus = () => void fetchPreviewStatus().then(setStatus, () => {});
    pollStatus();
    const timer = setInterval(pollStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function signIn(email: string): void {
    setHasLoginFailed(false);
    logInAs(email)
      .then(storeSession)
      .then(restartApp, () => setHasLoginFailed(true));
  }

  return (
    <main className="desktop-preview">
      <iframe key={launchCount} title="Pinewater" src="/?view=app" />
      <aside>
        <h1>Pinewater preview</h1>
        <p>
          The phone app in a browser, on the real backend.
          {status?.hasSample && ' Stockings, laws, prices and courses are invented sample data.'}
        </p>

        <h2>Simulated phone</h2>
        <section>
          <PhoneControls />
          <OptionButtons
            label="API"
            options={faultOptions}
            value={status?.fault?.kind}
            onChange={kind => void setFault(kind ? { kind } : null).then(setStatus)}
          />
          <button onClick={restartApp}>Restart the app</button>
        </section>

        {status?.hasSample && (
          <>
            <h2>Test logins</h2>
            <section>
              {testLogins.map(({ email, description }) => (
                <button key={email} className="login" onClick={() => signIn(email)}>
                  {description} <small>{email}</small>
                </button>
              ))}
              <p>Password: {TEST_PASSWORD}</p>
              {hasLoginFailed && <p role="alert">Sign-in failed. Set the API to Normal.</p>}
            </section>
          </>
        )}

        <h2>Caught mail</h2>
        <section>
          {status?.mail.length === 0 && <p>Receipts, codes and course mail appear here.</p>}
          {status?.mail
            .map(({ to, subject, text }, index) => (
              <details key={index}>
                <summary>
                  {subject} <small>{to}</small>
                </summary>
                <pre>{text}</pre>
              </details>
            ))
            .reverse()}
        </section>
      </aside>
    </main>
  );
}
