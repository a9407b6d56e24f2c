import type { ReactElement } from 'react';
import type { HubView } from '../controls';
import { BarrierCard } from './BarrierCard';
import { setHub } from './store';
import { Switch } from './Switch';

const DELAY_SECONDS = [0, 3, 7, 12];

export function HubSection({ hub }: { hub: HubView }): ReactElement {
  return (
    <section aria-label={hub.name}>
      <h2>
        {hub.name}{' '}
        <small>{hub.connected ? 'connected' : 'not connected'}</small>
      </h2>
      <div className="row">
        <Switch
          label="Ignore commands"
          on={hub.ignoreCommands}
          onChange={ignoreCommands => setHub(hub.name, { ignoreCommands })}
        />
        <Switch
          label="Cut the link"
          on={hub.cut}
          onChange={cut => setHub(hub.name, { cut })}
        />
        <Switch
          label="Silent"
          on={hub.silent}
          onChange={silent => setHub(hub.name, { silent })}
        />
        <label>
          Delay acknowledgements{' '}
          <select
            value={hub.ackDelayMs}
            onChange={event =>
              setHub(hub.name, { ackDelayMs: Number(event.target.value) })
            }
          >
            {DELAY_SECONDS.map(seconds => (
              <option key={seconds} value={seconds * 1000}>
                {seconds} s
              </option>
            ))}
          </select>
        </label>
      </div>
      <div className="cards">
        {hub.barriers.map(barrier => (
          <BarrierCard key={barrier.name} barrier={barrier} />
        ))}
      </div>
    </section>
  );
}
