import { wiredSite } from './wiredSite';

/** A wired site whose link can be cut once the hub's copy is up to date. */
export async function offlineSite(...options: Parameters<typeof wiredSite>) {
  const site = await wiredSite(...options);
  const { admin, link, hub, soon, wait } = site;
  const controller = async () => (await admin.ok.get('/controllers')).items[0];
  /** Resolves once the backend has dealt with every edit, by sending it or by noting that it cannot. */
  async function copied() {
    await wait(200);
    const copies = () => [...site.backend.services.copies.hubs.values()];
    await soon(() => copies().some(copy => copy.working)).toBe(false);
  }
  return {
    ...site,
    controller,
    copied,
    async cut() {
      await copied();
      link.down = true;
      link.cut();
      await soon(() => hub.connected).toBe(false);
    },
    async reconnect() {
      link.down = link.stalled = false;
      await wait(6000);
      await soon(() => hub.connected && hub.unreported).toBe(0);
      await copied();
    },
    /** A second passes after each read, so that the history has them in order. */
    async present(method: string, value: string, more: object = {}) {
      const opened = await site.present(method, value, more);
      await wait(1000);
      return opened;
    },
    /** Presents, and lets the barrier close again. */
    async pass(method: string, value: string, more: object = {}) {
      const opened = await site.present(method, value, more);
      await wait(30_000);
      return opened;
    },
  };
}
