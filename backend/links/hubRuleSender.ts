import type { ToHub } from '../../domain/hubMessages';
import type { SiteSettings } from '../services/accounts/settings';
import type { BarrierStates } from '../services/barriers/barrierStates';
import type { ManualStates } from '../services/barriers/manualStates';
import { onRulesEdited, rulesAt } from '../services/copies/channelRules';
import type { Layout } from '../services/setup/layout';
import type { HubLine } from './hubLines';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  manualStates: ManualStates;
  settings: SiteSettings;
}

interface Listener {
  line: HubLine;
  owed: Set<string>;
  /** By channel, as text. */
  sent: Map<string, string>;
  /** Goes out once nothing is owed. */
  following?: ToHub;
}

/** Rules go out in small portions between other work, so that they hold up no lock. */
const PORTION = 20;
const MAX_UNSENT_BYTES = 256 * 1024;

/** Keeps each hub's rules for an outage current. */
export class HubRuleSender {
  private readonly listeners = new Map<string, Listener>();
  private isScheduled = false;

  constructor(private readonly deps: Deps) {
    const { layout, manualStates } = deps;
    // A channel with no barrier may just have lost it.
    onRulesEdited(deps, ids =>
      this.owe(id => !ids || id === undefined || ids.has(id)),
    );
    manualStates.on('change', ids => {
      for (const id of ids) {
        const setup = layout.barrier(id);
        const listener = setup && this.listeners.get(setup.controllerId);
        if (setup) listener?.owed.add(setup.channel);
      }
      // In the policy's own frame: a hub cut off between the two would undo the switch by its older rules.
      this.sendPortion();
    });
  }

  /** For a hub whose `hello` says that it can work alone. */
  start(controllerId: string, line: HubLine, channels: string[]): void {
    this.listeners.set(controllerId, {
      line,
      owed: new Set(channels),
      sent: new Map(channels.map(channel => [channel, ''])),
    });
    this.sendSoon();
  }

  /** Sends one message behind all rules that are due, so that its answer confirms them too. */
  sendBehind(controllerId: string, line: HubLine, message: ToHub): void {
    const listener = this.listeners.get(controllerId);
    if (listener?.line === line && listener.owed.size > 0)
      listener.following = message;
    else line.send(message);
  }

  end(controllerId: string, line: HubLine): void {
    if (this.listeners.get(controllerId)?.line === line)
      this.listeners.delete(controllerId);
  }

  /** To be called when a hub is heard: what its full socket held back can go now. */
  resume(controllerId: string): void {
    if (this.listeners.get(controllerId)?.owed.size) this.sendSoon();
  }

  private owe(concerns: (barrierId: string | undefined) => boolean): void {
    for (const [controllerId, { sent, owed }] of this.listeners)
      for (const channel of sent.keys())
        if (concerns(this.deps.layout.barrierIdAt(controllerId, channel)))
          owed.add(channel);
    this.sendSoon();
  }

  private sendSoon(): void {
    if (this.isScheduled) return;
    this.isScheduled = true;
    setImmediate(() => {
      this.isScheduled = false;
      this.sendPortion();
    });
  }

  private sendPortion(): void {
    let room = PORTION;
    for (const [controllerId, listener] of this.listeners) {
      const { line, owed, sent } = listener;
      if (line.socket.bufferedAmount > MAX_UNSENT_BYTES) continue;
      for (const channel of owed) {
        if (room-- === 0) return this.sendSoon();
        owed.delete(channel);
        const rules = rulesAt(this.deps, controllerId, channel);
        const text = JSON.stringify(rules);
        if (sent.get(channel) === text) continue;
        sent.set(channel, text);
        line.send({ type: 'rules', channel, rules });
      }
      if (listener.following) line.send(listener.following);
      listener.following = undefined;
    }
  }
}
