import type { ReactElement } from 'react';
import { isPassive } from '../../hub/wiring';
import type { BarrierControls, BarrierView } from '../controls';
import { setBarrier } from './store';
import { Switch } from './Switch';

export function BarrierCard({
  barrier,
}: {
  barrier: BarrierView;
}): ReactElement {
  const set = (controls: BarrierControls): void =>
    setBarrier(barrier.name, controls);
  const relays = Object.entries(barrier.relays);
  return (
    <article aria-label={barrier.name}>
      <div className="row spread">
        <h3>
          {barrier.name} <small>{barrier.type}</small>
        </h3>
        <strong className={barrier.position === 'closed' ? 'soft' : 'on'}>
          {barrier.position}
        </strong>
      </div>
      <div className="row">
        {barrier.hasLoop && (
          <>
            <Switch
              label="Vehicle on the loop"
              on={barrier.loop === true}
              onChange={loop => set({ loop })}
            />
            <button onClick={() => set({ driveThrough: true })}>
              Drive through
            </button>
          </>
        )}
        <Switch
          label={barrier.hasLoop ? 'Vehicle at the exit' : 'Exit button'}
          on={barrier.exit}
          onChange={exit => set({ exit })}
        />
        <button onClick={() => set({ keySwitch: true })}>Key switch</button>
        <Switch
          label="Fault"
          on={barrier.fault !== null}
          onChange={on => set({ fault: on ? 'Motor overload' : null })}
        />
        <Switch
          label="Fire input"
          on={barrier.fire}
          onChange={fire => set({ fire })}
        />
        <button onClick={() => set({ panic: true })}>Panic button</button>
        <Switch
          label="Forced open"
          on={barrier.forced}
          onChange={forced => set({ forced })}
        />
        {isPassive(barrier.type) && (
          <Switch
            label="Nobody goes through"
            on={barrier.unattended}
            onChange={unattended => set({ unattended })}
          />
        )}
      </div>
      <ul className="row relays" aria-label="Relays">
        {relays.map(([name, { on, pulses, jammed }]) => (
          <li key={name} className={on ? 'on' : 'soft'}>
            {name}: {on ? 'on' : 'off'}
            {pulses > 0 && `, pulsed ${pulses}×`}
            {jammed && ', jammed'}
          </li>
        ))}
      </ul>
      <details>
        <summary>Jam a relay</summary>
        <div className="row">
          {relays.map(([name, { jammed }]) => (
            <Switch
              key={name}
              label={`Jam ${name}`}
              on={jammed}
              onChange={stuck => set({ jammed: { [name]: stuck } })}
            />
          ))}
        </div>
      </details>
    </article>
  );
}
