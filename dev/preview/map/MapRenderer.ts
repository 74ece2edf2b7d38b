import type { LatLon } from '@northstep/core';
import { toJpeg } from 'html-to-image';
import { Map as LibreMap, Marker, Point, prewarm, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type {
  MapCamera,
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '@northstep/mobile/src/services/map';
import type { MapState } from './MapState';
import { buildMapStyle, LINES_ID } from './mapStyle';

/** MapLibre's world is 512 px wide at zoom 0 and Google's is 256 px. */
const GOOGLE_ZOOM_OFFSET = 1;
const MAX_GOOGLE_ZOOM = 21;
const LONG_PRESS_MS = 500;
const LINE_PRESS_RADIUS_PX = 12;
const SNAPSHOT_PIXEL_RATIO = 2;

setWorkerUrl(workerUrl);
// Keeps the worker alive between screens, so that a map still draws lines while the page is offline.
prewarm();

/** One MapLibre map behind the app's map interface. MapView owns its lifetime. */
export class MapRenderer {
  private readonly map: LibreMap;
  private readonly lines = new Map<string, MapLineProps>();
  private readonly markers = new Set<Marker>();
  private isStyleLoaded = false;
  private isGesture = false;
  private longPressTimer?: number;

  constructor(
    container: HTMLElement,
    private props: MapViewProps,
  ) {
    this.map = new LibreMap({
      container,
      style: this.buildStyle(),
      maxZoom: MAX_GOOGLE_ZOOM - GOOGLE_ZOOM_OFFSET,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
      // takeSnapshot reads the canvas outside the frame that drew it.
      canvasContextAttributes: { preserveDrawingBuffer: true },
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();
    this.moveCamera(props.initialCamera, 0);
    this.listenToLoading();
    this.listenToCamera();
    this.listenToPresses();
  }

  setProps(props: MapViewProps): void {
    const haveColorsChanged = props.colors !== this.props.colors;
    this.props = props;
    if (haveColorsChanged) {
      this.updateStyle();
    }
  }

  setLine(id: string, line: MapLineProps): void {
    const previousLine = this.lines.get(id);
    this.lines.set(id, line);
    const drawnKeys = ['points', 'color', 'widthPt', 'zIndex'] as const;
    if (drawnKeys.some(key => line[key] !== previousLine?.[key])) {
      this.updateStyle();
    }
  }

  removeLine(id: string): void {
    this.lines.delete(id);
    this.updateStyle();
  }

  /** Returns a function that removes the marker. */
  addMarker(
    element: HTMLElement,
    { position, anchor }: Pick<MapMarkerProps, 'position' | 'anchor'>,
  ) {
    const marker = new Marker({ element, anchor }).setLngLat(position).addTo(this.map);
    this.markers.add(marker);
    return () => {
      this.markers.delete(marker);
      marker.remove();
    };
  }

  moveCamera({ center, zoom }: { center: LatLon; zoom?: number }, durationMs: number): void {
    this.map.easeTo({
      center,
      zoom: zoom === undefined ? this.map.getZoom() : zoom - GOOGLE_ZOOM_OFFSET,
      // MapLibre's own padding would move the map on each change, which Google's does not.
      offset: this.getPaddingOffset(),
      duration: durationMs,
      // The app decides about reduced motion through `durationMs`.
      essential: true,
    });
  }

  async takeSnapshot(): Promise<string> {
    if (!this.map.loaded()) {
      await this.map.once('idle');
    }
    const container = this.map.getContainer();
    const dataUrl = await toJpeg(container, {
      pixelRatio: SNAPSHOT_PIXEL_RATIO,
      quality: 0.9,
      skipFonts: true,
    });
    // A detached element has no computed styles, so its image has the wrong scale and no markers.
    if (!container.isConnected) {
      throw new Error('The map was unmounted during takeSnapshot.');
    }
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  }

  getState(): MapState {
    return {
      ...this.getCamera(),
      bearingDeg: this.map.getBearing(),
      padding: this.props.padding,
      isIdle: this.map.loaded() && !this.map.isMoving(),
      lines: [...this.lines.values()].map(({ onPress: _onPress, ...line }) => line),
      markers: [...this.markers].map(marker => {
        const { lat, lng } = marker.getLngLat();
        const { x, y, width, height } = marker.getElement().getBoundingClientRect();
        return { position: { lat, lon: lng }, box: { x, y, width, height } };
      }),
    };
  }

  destroy(): void {
    window.clearTimeout(this.longPressTimer);
    this.isStyleLoaded = false;
    this.map.remove();
  }

  private getPaddingOffset(): Point {
    const { top, right, bottom, left } = this.props.padding;
    return new Point((left - right) / 2, (top - bottom) / 2);
  }

  private getCamera(): MapCamera {
    const centerPx = this.map.project(this.map.getCenter()).add(this.getPaddingOffset());
    const { lat, lng } = this.map.unproject(centerPx).wrap();
    return { center: { lat, lon: lng }, zoom: this.map.getZoom() + GOOGLE_ZOOM_OFFSET };
  }

  private buildStyle() {
    return buildMapStyle(this.props.colors, {
      type: 'FeatureCollection',
      features: [...this.lines].map(([id, { points, color, widthPt, zIndex }]) => ({
        type: 'Feature',
        properties: { id, color, widthPt, zIndex },
        geometry: { type: 'LineString', coordinates: points.map(({ lat, lon }) => [lon, lat]) },
      })),
    });
  }

  /** MapLibre applies only the difference between the styles, and accepts none before the first loads. */
  private updateStyle(): void {
    if (this.isStyleLoaded) {
      this.map.setStyle(this.buildStyle(), { validate: false });
    }
  }

  private listenToLoading(): void {
    this.map.once('style.load', () => {
      this.isStyleLoaded = true;
      this.updateStyle();
      this.props.onReady?.();
    });
    this.map.on('idle', () => this.props.onTilesLoaded?.());
  }

  private listenToCamera(): void {
    this.map.on('movestart', ({ originalEvent }) => {
      this.isGesture = originalEvent !== undefined;
      if (this.isGesture) {
        window.clearTimeout(this.longPressTimer);
        this.props.onGestureStart?.();
      }
    });
    this.map.on('moveend', () => this.props.onCameraIdle?.(this.getCamera(), this.isGesture));
  }

  private listenToPresses(): void {
    for (const eventType of ['mousedown', 'touchstart'] as const) {
      this.map.on(eventType, ({ lngLat: { lat, lng } }) => {
        window.clearTimeout(this.longPressTimer);
        this.longPressTimer = window.setTimeout(
          () => this.props.onLongPress?.({ lat, lon: lng }),
          LONG_PRESS_MS,
        );
      });
    }
    for (const eventType of ['mouseup', 'touchend', 'touchcancel'] as const) {
      this.map.on(eventType, () => window.clearTimeout(this.longPressTimer));
    }
    this.map.on('click', ({ point }) => {
      const radius = new Point(LINE_PRESS_RADIUS_PX, LINE_PRESS_RADIUS_PX);
      this.map
        .queryRenderedFeatures([point.sub(radius), point.add(radius)], { layers: [LINES_ID] })
        .map(({ properties }) => this.lines.get(properties.id))
        .find(line => line?.onPress)
        ?.onPress?.();
    });
  }
}
