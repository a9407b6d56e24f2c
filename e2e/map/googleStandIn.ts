import type { Page } from '@playwright/test';

export type GoogleMood =
  'works' | 'refuses the key' | 'sends no tiles' | 'is unreachable';

/**
 * The part of the Maps JavaScript API that the console uses, written from its type declarations.
 * It shows that the console handles each outcome, not that Google accepts the calls.
 */
const script = (mood: GoogleMood, callback: string) => `
  const world = ({ lat, lng }) => ({ x: lng / 360 + 0.5, y: 0.5 - Math.log(Math.tan(Math.PI / 4 + lat * Math.PI / 360)) / (2 * Math.PI) });
  class GoogleMap {
    listeners = {};
    overlays = new Set();
    constructor(container, options) {
      Object.assign(this, { options, center: options.center, zoom: options.zoom, pane: document.createElement('div') });
      this.pane.style.cssText = 'position: absolute; left: 50%; top: 50%';
      container.append(this.pane);
      container.insertAdjacentHTML('beforeend', \`
        <a data-testid="google-logo" style="position: absolute; left: 5px; bottom: 0; width: 66px; height: 26px"></a>
        <a data-testid="google-terms" style="position: absolute; right: 0; bottom: 0; width: 200px; height: 14px"></a>\`);
      container.dataset.testid = 'google-map';
      container.style.overflow = 'hidden';
      window.standInMap = this;
      setTimeout(() => {
        if (${mood === 'works'}) this.emit('tilesloaded');
        if (${mood === 'refuses the key'}) window.gm_authFailure();
      }, 50);
    }
    addListener(name, listener) {
      const listeners = (this.listeners[name] ??= new Set());
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    }
    emit(name, event) { this.listeners[name]?.forEach(listener => listener(event)); }
    getCenter() { return { toJSON: () => this.center }; }
    getZoom() { return this.zoom; }
    moveCamera(camera) {
      Object.assign(this, camera);
      this.overlays.forEach(overlay => overlay.draw());
      setTimeout(() => this.emit('bounds_changed'));
    }
  }
  class OverlayView {
    static preventMapHitsFrom() {}
    setMap(map) {
      if (this.map?.overlays.delete(this)) this.onRemove();
      this.map = map;
      setTimeout(() => {
        if (!map || this.map !== map) return;
        map.overlays.add(this);
        this.onAdd();
        this.draw();
      });
    }
    getPanes() { return { overlayMouseTarget: this.map.pane }; }
    getProjection() {
      const { center, zoom } = this.map;
      const along = (place, axis) => (world(place)[axis] - world(center)[axis]) * 256 * 2 ** zoom;
      return { fromLatLngToDivPixel: place => ({ x: along(place, 'x'), y: along(place, 'y') }) };
    }
  }
  const library = { Map: GoogleMap, OverlayView };
  Object.assign(google.maps, library, { importLibrary: async () => library });
  ${callback}();
`;

/** Answers every request to Google inside the browser, so none leaves it. */
export async function standInForGoogle(page: Page, mood: GoogleMood) {
  const google = { mood, requests: [] as URL[] };
  await page.route(/^https:\/\/[^/]*(google|gstatic)[^/]*\//, route => {
    const url = new URL(route.request().url());
    google.requests.push(url);
    if (google.mood === 'is unreachable')
      return route.abort('internetdisconnected');
    return route.fulfill({
      contentType: 'text/javascript',
      body: `{${script(google.mood, url.searchParams.get('callback')!)}}`,
    });
  });
  return google;
}
