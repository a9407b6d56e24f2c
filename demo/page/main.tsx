import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { SimulatorView } from '../controls';
import { HubSection } from './HubSection';
import { Reader } from './Reader';
import { follow, setSite, useSimulator } from './store';
import { Switch } from './Switch';

function Messages({ messages }: Pick<SimulatorView, 'messages'>): ReactElement {
  return (
    <section aria-label="Mails and texts">
      <h2>Mails and texts</h2>
      <p className="soft">
        The demo keeps here what it would have sent, newest first. Raise a fault
        to get one.
      </p>
      <div className="cards">
        {messages.map(({ channel, to, at, subject, text }, index) => (
          <article key={messages.length - index}>
            <small>
              {channel === 'sms' ? 'Text' : 'Mail'} to {to},{' '}
              {new Date(at).toLocaleTimeString()}
            </small>
            {subject && <h3>{subject}</h3>}
            <p className="message">{text}</p>
          </article>
        ))}
      </div>
    </section>
  );
}

function Simulator({ view }: { view: SimulatorView }): ReactElement {
  return (
    <>
      <header>
        <h1>Simulator: {view.siteName}</h1>
        <p className="soft">
          This page stands in for the steel and the wires. Watch the result in{' '}
          <a href="/app/" target="_blank">
            the console
          </a>
          .
        </p>
        <div className="row">
          <Switch
            label="Pause traffic"
            on={!view.traffic}
            onChange={paused => setSite({ traffic: !paused })}
          />
          <Switch
            label="Drop the live link"
            on={view.liveLink === 'dropped'}
            onChange={on => setSite({ liveLink: on ? 'dropped' : 'up' })}
          />
          <Switch
            label="Stall the live link"
            on={view.liveLink === 'silent'}
            onChange={on => setSite({ liveLink: on ? 'silent' : 'up' })}
          />
        </div>
      </header>
      <Reader view={view} />
      {view.hubs.map(hub => (
        <HubSection key={hub.name} hub={hub} />
      ))}
      <Messages messages={view.messages} />
    </>
  );
}

function Page(): ReactElement {
  const { view, lost } = useSimulator();
  return (
    <>
      {lost && (
        <p role="alert">The demo does not answer. Is it still running?</p>
      )}
      {view && <Simulator view={view} />}
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Page />);
void follow();
