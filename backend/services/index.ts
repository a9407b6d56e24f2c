import type { ActivityQuery } from '../../domain/activity';
import type { Caller } from '../../domain/roles';
import type { Context } from '../context';
import { highest } from '../database/queries/streams';
import { HubRuleSender } from '../links/hubRuleSender';
import { HubLines } from '../links/hubLines';
import { Access } from './access/access';
import { Blocks } from './access/blocks';
import { CredentialFinder } from './access/credentialFinder';
import { Decisions } from './access/decisions';
import { Entries } from './access/entries';
import { HubDecisions } from './access/hubDecisions';
import { restoreKeypadLimit } from './access/keypads';
import { createAccounts } from './accounts';
import { Activity } from './activity/activity';
import { listActivity } from './activity/activityReader';
import { logAutomaticChanges } from './activity/automaticLog';
import { createAlerts } from './alerts';
import { Backlog } from './backlog';
import { BarrierStates } from './barriers/barrierStates';
import { Connections } from './barriers/connections';
import { recordExpiries } from './barriers/expiry';
import { ManualStates } from './barriers/manualStates';
import { Readings } from './barriers/readings';
import { CommandEffects } from './commands/commandEffects';
import { Commands } from './commands/commands';
import { Dispatch } from './commands/dispatch';
import { FailedCommands } from './commands/failedCommands';
import { ChangeLog } from './copies/changeLog';
import { Copies } from './copies/copies';
import { WaitingDenials } from './desk/waitingDenials';
import { ActiveLocks } from './emergency/activeLocks';
import { Emergencies } from './emergency/emergencies';
import { EmergencyRecords } from './emergency/emergencyRecords';
import { Incidents } from './emergency/incidents';
import { LockAdoption } from './emergency/lockAdoption';
import { LockAnnouncer } from './emergency/lockAnnouncer';
import { Panics } from './emergency/panics';
import { PendingUnlocks } from './emergency/pendingUnlocks';
import { Timeline } from './emergency/timeline';
import { createMetrics } from './metrics';
import { MovementCategories } from './movements/categories';
import { MovementExport } from './movements/movementExport';
import { MovementLog } from './movements/movementLog';
import { MovementReader } from './movements/movementReader';
import { Openings } from './movements/openings';
import { Edits } from './oneAtATime';
import { createOnSite } from './onSite';
import { AccessChanges } from './permissions/accessChanges';
import { Holidays } from './permissions/holidays';
import { Exports } from './permissions/import/exports';
import { Imports } from './permissions/import/imports';
import { Permissions } from './permissions/permissions';
import { PermissionWriter } from './permissions/permissionWriter';
import { Profiles } from './permissions/profiles';
import { PictureFolder } from './pictures/pictureFolder';
import { Pictures } from './pictures/pictures';
import { Plans } from './plans/plans';
import { createPrivacy } from './privacy';
import { pictureRecords } from './privacy/pictureRecords';
import { BarrierSetups } from './setup/barriers';
import { ControllerSetup } from './setup/controllers';
import { GroupSetup } from './setup/groups';
import { Layout } from './setup/layout';
import { ScheduleSetup } from './setup/schedules';
import { VacatedChannels } from './setup/vacatedChannels';
import { Statistics } from './stats';
import { WebhookQueue } from './webhooks/webhookQueue';
import { Webhooks } from './webhooks/webhooks';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Names each service and what it gets. They start in this order and stop in the reverse. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Services` is this list
export async function createServices(context: Context) {
  const { db } = context;
  const running: { stop(): unknown }[] = [];
  function run<Service extends { stop(): unknown }>(service: Service): Service {
    running.unshift(service);
    return service;
  }

  const activity = await Activity.load(context);
  const accounts = run(await createAccounts(context, { activity }));
  const { settings } = accounts;
  const activityLog = {
    list: (caller: Caller, query: ActivityQuery) =>
      listActivity(db, settings.current().timezone, caller, query),
  };
  const edits = new Edits();
  const backlog = run(new Backlog(context));

  // The site as it is now, in memory.
  const layout = await Layout.load(context, { settings });
  const accessChanges = new AccessChanges(context.feed);
  // Before any policy is computed, since a schedule may keep a gate shut on holidays.
  const holidays = run(
    await Holidays.load(context, { layout, settings, activity, accessChanges }),
  );
  const connections = run(await Connections.load(context));
  const manualStates = await ManualStates.load(context);
  const activeLocks = await ActiveLocks.load(context, { layout });
  const states = run(
    new BarrierStates(context, {
      layout,
      connections,
      manualStates,
      activeLocks,
      settings,
    }),
  );
  const readings = run(new Readings(context));
  const webhookQueue = await WebhookQueue.load(context);
  webhookQueue.followBarriers(states);
  const { alerts, recipients } = run(
    await createAlerts(context, {
      backlog,
      webhookQueue,
      states,
      connections,
      activeLocks,
      settings,
      activity,
    }),
  );

  // Reads and their history.
  const finder = new CredentialFinder(context, settings);
  const pictureFolder = await PictureFolder.load(context);
  const categories = await MovementCategories.load(db);
  const movementLog = new MovementLog(
    context,
    { states, categories, pictureFolder, webhookQueue },
    await highest(db, 'movements', 'seq'),
  );
  const movements = new MovementReader(context, {
    layout,
    settings,
    categories,
    finder,
    pictureFolder,
  });
  const movementExport = new MovementExport(
    context,
    { layout, settings, activity },
    movements,
  );
  const profiles = await Profiles.load(context, {
    layout,
    holidays,
    edits,
    activity,
    accessChanges,
  });
  const changeLog = await ChangeLog.load(context);
  const blocks = await Blocks.load(context, {
    changeLog,
    settings,
    activity,
    accessChanges,
  });
  const permissionWriter = run(
    new PermissionWriter(
      context,
      { changeLog, layout, profiles, edits, activity, accessChanges },
      await highest(db, 'holders', 'id'),
    ),
  );
  await permissionWriter.resume();
  const permissions = new Permissions(context, {
    writer: permissionWriter,
    profiles,
    blocks,
    settings,
  });
  const permissionImports = new Imports(context, {
    writer: permissionWriter,
    permissions,
    profiles,
    settings,
  });
  const permissionExports = new Exports(context, {
    permissions,
    profiles,
    settings,
    activity,
  });
  const entries = new Entries(context, {
    changeLog,
    layout,
    movementLog,
    accessChanges,
  });
  const copies = run(
    await Copies.load(context, {
      layout,
      states,
      connections,
      activeLocks,
      settings,
      profiles,
      holidays,
      blocks,
      changeLog,
      accessChanges,
    }),
  );
  const decisions = new Decisions(context, {
    copies,
    layout,
    states,
    settings,
    profiles,
    holidays,
    blocks,
    entries,
    finder,
    keypads: await restoreKeypadLimit(context),
  });
  const access = new Access(context, {
    copies,
    hubDecisions: new HubDecisions(context, {
      finder,
      decisions,
      entries,
      movementLog,
      alerts,
    }),
    backlog,
    finder,
    decisions,
    entries,
    movementLog,
    states,
    alerts,
  });
  const openings = new Openings(context, {
    backlog,
    movementLog,
    activeLocks,
    alerts,
  });

  const { onSite, rollCalls, rollCallRecords, rollCallEntries } = run(
    await createOnSite(context, {
      layout,
      connections,
      activeLocks,
      movementLog,
      backlog,
      settings,
      activity,
    }),
  );

  // Commands and emergency locks.
  const pendingUnlocks = await PendingUnlocks.load(context);
  const timeline = run(new Timeline(context, { states, activeLocks, backlog }));
  const hubLines = new HubLines({
    copies,
    layout,
    states,
    connections,
    activeLocks,
  });
  const ruleSender = new HubRuleSender({
    layout,
    states,
    manualStates,
    settings,
  });
  const failedCommands = await FailedCommands.load(context);
  const effects = new CommandEffects({
    failedCommands,
    pendingUnlocks,
    states,
    activeLocks,
    movementLog,
    activity,
  });
  const dispatch = run(
    new Dispatch(context, { backlog, states, manualStates, hubLines, effects }),
  );
  run(hubLines);
  const announcer = new LockAnnouncer(context, {
    layout,
    states,
    activeLocks,
    settings,
  });
  const emergencies = new Emergencies(context, {
    webhookQueue,
    manualStates,
    pendingUnlocks,
    backlog,
    layout,
    states,
    activeLocks,
    dispatch,
    effects,
    timeline,
    alerts,
  });
  const emergencyRecords = new EmergencyRecords(context, {
    rollCallRecords,
    layout,
    states,
    activeLocks,
    timeline,
    announcer,
    movements,
    settings,
    activity,
  });
  const panics = new Panics(context, {
    webhookQueue,
    layout,
    states,
    backlog,
    activeLocks,
    emergencies,
    alerts,
  });
  const incidents = new Incidents(context, {
    backlog,
    connections,
    timeline,
    states,
    activeLocks,
    panics,
    alerts,
    settings,
  });
  const adoption = new LockAdoption(context, {
    layout,
    states,
    connections,
    manualStates,
    activeLocks,
    pendingUnlocks,
    emergencies,
    effects,
    hubLines,
    activity,
  });
  const pictures = run(
    new Pictures(context, {
      folder: pictureFolder,
      states,
      movements,
      movementLog,
      hubLines,
    }),
  );
  const denials = run(
    await WaitingDenials.load(context, {
      states,
      movements,
      movementLog,
      pictures,
      blocks,
      accessChanges,
    }),
  );
  const commands = new Commands(context, {
    activity,
    denials,
    failedCommands,
    layout,
    states,
    activeLocks,
    dispatch,
    effects,
    emergencies,
  });
  await dispatch.resume();
  await incidents.resume();
  run(await logAutomaticChanges(context, { states, activity }));
  recordExpiries(context, { states, manualStates });

  // What admins edit.
  const vacatedChannels = await VacatedChannels.load(context);
  const controllers = new ControllerSetup(context, {
    layout,
    vacatedChannels,
    connections,
    hubLines,
    edits,
    activity,
  });
  const barriers = new BarrierSetups(context, {
    layout,
    vacatedChannels,
    states,
    connections,
    manualStates,
    activeLocks,
    edits,
    activity,
  });
  const groups = new GroupSetup(context, {
    layout,
    activeLocks,
    permissions,
    edits,
    activity,
  });
  const plans = run(await Plans.load(context, { layout, edits, activity }));
  const schedules = new ScheduleSetup(context, {
    layout,
    holidays,
    edits,
    activity,
  });

  const stats = new Statistics(context, { states, settings, activity });
  const { retention, people } = run(
    await createPrivacy(context, {
      pictures,
      permissionWriter,
      permissions,
      blocks,
      movements,
      activeLocks,
      manualStates,
      alerts,
      recipients,
      settings,
      activity,
    }),
  );
  people.cover(pictureRecords(pictures));
  people.cover(rollCallEntries);

  // What other systems hear of.
  const webhooks = run(
    await Webhooks.load(context, { webhookQueue, alerts, settings, activity }),
  );
  const metrics = createMetrics(context, {
    states,
    connections,
    activeLocks,
    movementLog,
    dispatch,
    webhooks,
  });

  return {
    ...accounts,
    access,
    accessChanges,
    activeLocks,
    activity,
    activityLog,
    adoption,
    alerts,
    barriers,
    blocks,
    commands,
    connections,
    controllers,
    copies,
    decisions,
    denials,
    dispatch,
    emergencyRecords,
    groups,
    holidays,
    hubLines,
    incidents,
    layout,
    metrics,
    movementExport,
    movementLog,
    movements,
    onSite,
    openings,
    people,
    permissionExports,
    permissionImports,
    permissions,
    permissionWriter,
    pictures,
    plans,
    profiles,
    readings,
    recipients,
    retention,
    ruleSender,
    rollCallRecords,
    rollCalls,
    schedules,
    states,
    stats,
    vacatedChannels,
    webhooks,
    async stop(): Promise<void> {
      for (const service of running) await service.stop();
    },
  };
}
