import type { MapComponents } from '../../map';
import { GoogleMapLine } from './GoogleMapLine';
import { GoogleMapMarker } from './GoogleMapMarker';
import { GoogleMapView } from './GoogleMapView';
import { PlainMapView } from './PlainMapView';

/** Google's SDKs crash without an API key, so no Google map is mounted then. */
export function selectMapComponents(apiKey: string | undefined): MapComponents {
  return {
    View: apiKey ? GoogleMapView : PlainMapView,
    Line: GoogleMapLine,
    Marker: GoogleMapMarker,
  };
}
