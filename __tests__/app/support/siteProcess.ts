// Runs a site for a screen test: Jest's React Native environment is no place for a backend.
import { startSite } from '../../../e2e/support/site';

process.once('message', async options => {
  const site = await startSite(options as object);
  process.once('disconnect', () => site.stop().then(() => process.exit()));
  const { url, ca, admin, operator, service, viewer } = site;
  process.send!({
    url,
    ca,
    users: { admin, operator, service, viewer },
    barriers: site.services.barriers.list(),
    groups: site.services.groups.list(),
  });
});
