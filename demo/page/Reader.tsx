import { useState, type FormEvent, type ReactElement } from 'react';
import type {
  PresentedCredential,
  SampleCredential,
  SimulatorView,
} from '../controls';
import { present } from './store';

type Method = PresentedCredential['method'];

const METHODS: Record<Method, string> = {
  anpr: 'Licence plate',
  rfid: 'RFID tag',
  pin: 'PIN',
  qr: 'QR code',
  phone: 'Phone call',
  sms: 'SMS',
  remote: 'Remote',
  keyswitch: 'Key',
  vehicle_ai: 'Vehicle type',
};

const labelOf = ({ holder, method }: SampleCredential): string =>
  `${holder}: ${METHODS[method]}`;

export function Reader({ view }: { view: SimulatorView }): ReactElement {
  const [method, setMethod] = useState<Method>('anpr');
  const [value, setValue] = useState('');
  const [outcome, setOutcome] = useState('');

  function takeSample(index: number): void {
    const sample = view.samples[index];
    if (sample) {
      setMethod(sample.method);
      setValue(sample.value ?? sample.vehicleClass ?? '');
    }
  }

  async function submit(event: FormEvent<HTMLFormElement>): Promise<void> {
    event.preventDefault();
    const fields = new FormData(event.currentTarget);
    const barrier = fields.get('barrier') as string;
    const direction = fields.get(
      'direction',
    ) as PresentedCredential['direction'];
    setOutcome('Reading…');
    try {
      const opened = await present(barrier, {
        method,
        direction,
        [method === 'vehicle_ai' ? 'vehicleClass' : 'value']: value,
      });
      setOutcome(
        opened
          ? `${barrier} opened.`
          : `${barrier} did not open. History says why.`,
      );
    } catch {
      setOutcome('The demo did not take that.');
    }
  }

  return (
    <section aria-label="Present a credential">
      <h2>Present a credential</h2>
      <form className="row fields" onSubmit={submit}>
        <label>
          <small>Fill in from</small>
          <select onChange={event => takeSample(Number(event.target.value))}>
            <option value={-1}>Choose a holder</option>
            {view.samples.map((sample, index) => (
              <option key={index} value={index}>
                {labelOf(sample)}
              </option>
            ))}
          </select>
        </label>
        <label>
          <small>Method</small>
          <select
            value={method}
            onChange={event => setMethod(event.target.value as Method)}
          >
            {Object.entries(METHODS).map(([key, label]) => (
              <option key={key} value={key}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <label>
          <small>Value</small>
          <input
            required
            maxLength={method === 'vehicle_ai' ? 40 : 256}
            value={value}
            onChange={event => setValue(event.target.value)}
          />
        </label>
        <label>
          <small>Barrier</small>
          <select name="barrier">
            {view.hubs
              .flatMap(hub => hub.barriers)
              .map(({ name }) => (
                <option key={name}>{name}</option>
              ))}
          </select>
        </label>
        <label>
          <small>Direction</small>
          <select name="direction">
            <option>in</option>
            <option>out</option>
          </select>
        </label>
        <button type="submit">Present</button>
        <p role="status">{outcome}</p>
      </form>
    </section>
  );
}
