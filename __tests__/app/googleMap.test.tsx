import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildConfig } from '../../src/shared/platform/buildConfig';
import { signIn, startSite, type Site } from './support';

let site: Site;
beforeAll(async () => {
  site = await startSite({ env: { GOOGLE_MAPS_API_KEY: 'browser-key' } });
});
afterAll(() => site.stop());
afterEach(() => jest.restoreAllMocks());

async function openMap() {
  await signIn(site);
  fireEvent(await screen.findByTestId('site-canvas'), 'layout', {
    nativeEvent: { layout: { width: 750, height: 1300 } },
  });
  await screen.findByLabelText('North gate, Closed');
}

const markerOf = (label: string) =>
  screen
    .UNSAFE_getAllByType(Marker)
    .find(each => each.findAllByProps({ 'aria-label': label }).length > 0)!;

test('a phone built with no key never mounts the native map, which would crash it', async () => {
  await openMap();
  expect(screen.getByLabelText(/^Site plan/)).toBeTruthy();
  expect(screen.queryByTestId('google-map')).toBeNull();
});

test("a phone built with a key puts markers at the barriers' coordinates, and a press opens one", async () => {
  jest.replaceProperty(buildConfig, 'googleMapsKey', 'phone-key');
  await openMap();
  expect(screen.getByTestId('google-map').props.provider).toBe('google');
  const marker = markerOf('North gate, Closed');
  expect(marker.props.coordinate).toEqual({
    latitude: expect.closeTo(52.5, 6),
    longitude: expect.closeTo(13.4, 6),
  });
  fireEvent.press(marker);
  await screen.findByText('Barrier · Main hub · Perimeter');
});

test("the native map is padded by the navigation bar and by an open sheet, so that Google's logo shows", async () => {
  jest.replaceProperty(buildConfig, 'googleMapsKey', 'phone-key');
  jest
    .mocked(useSafeAreaInsets)
    .mockReturnValue({ top: 24, left: 0, right: 0, bottom: 48 });
  await openMap();
  const padding = () => screen.getByTestId('google-map').props.mapPadding;
  expect(padding()).toEqual({ top: 0, left: 0, right: 0, bottom: 48 });

  fireEvent.press(markerOf('North gate, Closed'));
  fireEvent(await screen.findByLabelText('North gate'), 'layout', {
    nativeEvent: { layout: { width: 750, height: 700 } },
  });
  expect(padding().bottom).toBe(700);
  fireEvent.press(screen.getAllByLabelText('Dismiss')[0]!);
  await waitFor(() => expect(padding().bottom).toBe(48));
});

test("Android's picture of a pin is drawn again when its barrier changes", async () => {
  jest.replaceProperty(buildConfig, 'googleMapsKey', 'phone-key');
  jest.replaceProperty(Platform, 'OS', 'android');
  await openMap();
  const { redraw } = markerOf('North gate, Closed').instance;
  redraw.mockClear();

  await site.operator.ok.post('/commands', {
    action: 'lock',
    barrierId: site.barrierId('North gate'),
  });
  await screen.findByLabelText(/^North gate, Locked/);
  await waitFor(() => expect(redraw).toHaveBeenCalled());
});
