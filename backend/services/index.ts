import type { Context } from '../context';
import { createAccounts } from './accounts';
import { createAlerts } from './alerts';
import { createControl, type Control } from './control';
import { createHistory } from './history';
import { createActivity, type Activity } from './activity/activity';
import { createModes } from './modes';
import { createPrivacy } from './privacy';
import { createSetup, type Setup } from './setup';
import { createSite, type Site } from './site';
import { createStats } from './stats';

type Made<Factory extends (...args: never[]) => unknown> = Omit<
  Awaited<ReturnType<Factory>>,
  'stop'
>;

export type Services = { activity: Activity; site: Site } & Made<
  typeof createAccounts
> &
  Made<typeof createAlerts> &
  Made<typeof createHistory> &
  Made<typeof createStats> &
  Made<typeof createPrivacy> &
  Control &
  Setup;

/** Builds the services in order of need, and stops them in the reverse. */
export async function createServices(context: Context): Promise<Services> {
  const started: { stop?(): unknown }[] = [];
  async function start<Part extends object>(
    making: Part | Promise<Part>,
  ): Promise<Part> {
    const part = await making;
    started.unshift(part);
    return part;
  }

  const activity = await createActivity(context);
  const accounts = {
    activity,
    ...(await start(createAccounts(context, { activity }))),
  };
  const site = {
    ...accounts,
    site: await start(createSite(context, accounts)),
  };
  const alerts = { ...site, ...(await start(createAlerts(context, site))) };
  const history = {
    ...alerts,
    ...(await start(createHistory(context, alerts))),
  };
  const control = {
    ...history,
    ...(await start(createControl(context, history))),
  };
  await start(createModes(context, control));
  return {
    ...control,
    ...createSetup(context, control),
    ...(await start(createStats(context, control))),
    ...(await start(createPrivacy(context, control))),
    async stop() {
      for (const part of started) await part.stop?.();
    },
  };
}
