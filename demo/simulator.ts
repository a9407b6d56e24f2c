import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { found, invalid } from '../backend/refusal';
import type { SimulatedBarrier } from '../hub';
import {
  barrierControls,
  hubControls,
  presentedCredential,
  siteControls,
  type BarrierControls,
  type SampleCredential,
  type SimulatorView,
} from './controls';
import type { Hardware, Machine } from './hardware';
import type { CaughtMessage } from './inbox';
import type { LiveLink } from './liveLink';

export interface Simulation {
  siteName: string;
  hardware: Hardware;
  liveLink: LiveLink;
  traffic: { flowing: boolean };
  samples(): Promise<SampleCredential[]>;
  messages: CaughtMessage[];
}

const PRESS_MS = 300;

async function viewOf({
  hardware,
  ...site
}: Simulation): Promise<SimulatorView> {
  return {
    siteName: site.siteName,
    liveLink: site.liveLink.state,
    traffic: site.traffic.flowing,
    samples: await site.samples(),
    messages: site.messages.toReversed(),
    hubs: hardware.hubs.map(({ name, hub }) => ({
      name,
      connected: hub.connected,
      ...hub.faults,
      barriers: hardware.machines
        .filter(machine => machine.hubName === name)
        .map(machine => ({
          name: machine.name,
          type: machine.type,
          hasLoop: 'loop' in machine.barrier.wiring.inputs,
          ...machine.barrier.snapshot(),
        })),
    })),
  };
}

function operate(barrier: SimulatedBarrier, controls: BarrierControls): void {
  const {
    loop,
    exit,
    fire,
    panic,
    keySwitch,
    forced,
    unattended,
    fault,
    jammed = {},
    driveThrough,
  } = controls;
  if (
    Object.keys(jammed).some(relay => !Object.hasOwn(barrier.relays(), relay))
  ) {
    throw invalid('jammed', 'This barrier has no such relay');
  }
  if (loop !== undefined) barrier.setLoop(loop);
  if (exit !== undefined) barrier.setExit(exit);
  if (fire !== undefined) barrier.setFire(fire);
  if (forced !== undefined) barrier.forceOpen(forced);
  if (unattended !== undefined) barrier.setUnattended(unattended);
  if (fault !== undefined) barrier.setFault(fault);
  if (driveThrough) barrier.driveThrough();
  for (const [relay, stuck] of Object.entries(jammed))
    barrier.jam(relay, stuck);
  // Both spring back, as the real ones do.
  if (panic) {
    barrier.setPanic(true);
    setTimeout(() => barrier.setPanic(false), PRESS_MS);
  }
  if (keySwitch) {
    barrier.setKeySwitch(true);
    setTimeout(() => barrier.setKeySwitch(false), PRESS_MS);
  }
}

/** The simulator page and its routes. They need no sign-in, so only the demo, on loopback, serves them. */
export const simulator: FastifyPluginAsyncZod<{
  simulation: Simulation;
  pageDir?: string;
}> = async (app, { simulation, pageDir }) => {
  const { hardware, liveLink, traffic } = simulation;
  const config = { access: 'public' } as const;
  const params = z.object({ name: z.string() });
  const machine = (name: string): Machine =>
    found(
      hardware.machines.find(each => each.name === name),
      'barrier',
    );

  app.get('/simulator/state', { config, schema: { hide: true } }, () =>
    viewOf(simulation),
  );

  app.put(
    '/simulator/site',
    { config, schema: { hide: true, body: siteControls } },
    ({ body }) => {
      traffic.flowing = body.traffic ?? traffic.flowing;
      if (body.liveLink) liveLink.set(body.liveLink);
      return viewOf(simulation);
    },
  );

  app.put(
    '/simulator/hubs/:name',
    { config, schema: { hide: true, params, body: hubControls } },
    request => {
      const { hub } = found(
        hardware.hubs.find(each => each.name === request.params.name),
        'hub',
      );
      Object.assign(hub.faults, request.body);
      return viewOf(simulation);
    },
  );

  app.put(
    '/simulator/barriers/:name',
    { config, schema: { hide: true, params, body: barrierControls } },
    request => {
      operate(machine(request.params.name).barrier, request.body);
      return viewOf(simulation);
    },
  );

  app.post(
    '/simulator/barriers/:name/reads',
    { config, schema: { hide: true, params, body: presentedCredential } },
    async request => ({
      opened: await machine(request.params.name).present(request.body),
    }),
  );

  if (pageDir) {
    await app.register(fastifyStatic, { root: pageDir, serve: false });
    app.get('/simulator', { config, schema: { hide: true } }, (_, reply) =>
      reply.redirect('/simulator/'),
    );
    app.get<{ Params: { '*': string } }>(
      '/simulator/*',
      { config, schema: { hide: true } },
      (request, reply) =>
        reply
          .header(
            'content-security-policy',
            "default-src 'self'; img-src data:; frame-ancestors 'none'",
          )
          .sendFile(request.params['*'] || 'index.html'),
    );
  }
};
