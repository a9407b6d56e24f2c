import axios from 'axios';
import { create } from 'zustand';
import type {
  BarrierControls,
  HubControls,
  PresentedCredential,
  SimulatorView,
  SiteControls,
} from '../controls';

const POLL_MS = 500;

export const useSimulator = create<{
  view: SimulatorView | null;
  lost: boolean;
}>(() => ({ view: null, lost: false }));

async function exchange(
  method: 'get' | 'put',
  url: string,
  data?: object,
): Promise<void> {
  try {
    useSimulator.setState({
      view: (await axios<SimulatorView>({ method, url, data })).data,
      lost: false,
    });
  } catch {
    useSimulator.setState({ lost: true });
  }
}

export async function follow(): Promise<void> {
  await exchange('get', 'state');
  setTimeout(() => void follow(), POLL_MS);
}

export function setSite(controls: SiteControls): void {
  void exchange('put', 'site', controls);
}

export function setHub(name: string, controls: HubControls): void {
  void exchange('put', `hubs/${encodeURIComponent(name)}`, controls);
}

export function setBarrier(name: string, controls: BarrierControls): void {
  void exchange('put', `barriers/${encodeURIComponent(name)}`, controls);
}

export async function present(
  name: string,
  read: PresentedCredential,
): Promise<boolean> {
  const { data } = await axios.post<{ opened: boolean }>(
    `barriers/${encodeURIComponent(name)}/reads`,
    read,
  );
  return data.opened;
}
