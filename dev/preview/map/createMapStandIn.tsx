import {
  createContext,
  use,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import type {
  MapComponents,
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '@northstep/mobile/src/services/map';
import type { CallLog } from '../callLog';
import './map.css';
import { MapRenderer } from './MapRenderer';
import type { MapState } from './MapState';

const CREDIT_MARGIN_PX = 8;

const RendererContext = createContext<MapRenderer | null>(null);

function useRenderer(): MapRenderer {
  const renderer = use(RendererContext);
  if (!renderer) {
    throw new Error('Line and Marker must be descendants of the map View.');
  }
  return renderer;
}

function Line(props: MapLineProps) {
  const renderer = useRenderer();
  const id = useId();
  useLayoutEffect(() => renderer.setLine(id, props), [renderer, id, props]);
  useLayoutEffect(() => () => renderer.removeLine(id), [renderer, id]);
  return null;
}

function Marker({
  position: { lat, lon },
  anchor,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps) {
  const renderer = useRenderer();
  const [element] = useState(() => document.createElement('div'));
  // The phone rasterizes the content once, so later children must not show here either.
  const [content] = useState(children);

  useLayoutEffect(() => {
    element.style.zIndex = String(zIndex);
    element.style.pointerEvents = onPress ? 'auto' : 'none';
  }, [element, zIndex, onPress]);
  useLayoutEffect(
    () => renderer.addMarker(element, { position: { lat, lon }, anchor }),
    [renderer, element, lat, lon, anchor],
  );

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
      onClick={onPress}
    >
      {content}
    </div>,
    element,
  );
}

export interface MapStandIn {
  components: MapComponents;
  /** Describes the map that was mounted last, or returns null without a map. */
  getMapState(): MapState | null;
}

export function createMapStandIn(calls: CallLog): MapStandIn {
  const mountedRenderers = new Set<MapRenderer>();

  function View(props: MapViewProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    const [initialProps] = useState(props);
    const [renderer, setRenderer] = useState<MapRenderer | null>(null);

    useLayoutEffect(() => {
      const newRenderer = new MapRenderer(containerRef.current!, initialProps);
      mountedRenderers.add(newRenderer);
      setRenderer(newRenderer);
      return () => {
        mountedRenderers.delete(newRenderer);
        newRenderer.destroy();
      };
    }, [initialProps]);
    useLayoutEffect(() => renderer?.setProps(props), [renderer, props]);
    useImperativeHandle(
      props.ref,
      () => ({
        moveCamera(camera, durationMs) {
          calls.record('cameraMoves', { ...camera, durationMs });
          renderer?.moveCamera(camera, durationMs);
        },
        takeSnapshot: () =>
          renderer?.takeSnapshot() ?? Promise.reject(new Error('The map is not mounted.')),
      }),
      [renderer],
    );

    const { left, bottom } = props.padding;
    return (
      <div ref={containerRef} className="map">
        <div
          className="map-credit"
          style={{
            left: left + CREDIT_MARGIN_PX,
            bottom: bottom + CREDIT_MARGIN_PX,
            color: props.colors.label,
            backgroundColor: props.colors.land,
          }}
        >
          © OpenStreetMap
        </div>
        {renderer && <RendererContext value={renderer}>{props.children}</RendererContext>}
      </div>
    );
  }

  return {
    components: { View, Line, Marker },
    getMapState: () => [...mountedRenderers].at(-1)?.getState() ?? null,
  };
}
