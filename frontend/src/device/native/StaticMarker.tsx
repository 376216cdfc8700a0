import { useEffect, useState, type ReactElement } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const FIRST_DRAW_TIMEOUT_MS = 1_000;

/**
 * A marker whose children do not change; give it a new `key` when they do.
 * Google Maps redraws a tracked marker continuously, so tracking ends after the first draw.
 */
export function StaticMarker(props: MapMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), FIRST_DRAW_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Marker {...props} anchor={CENTRE_ANCHOR} tracksViewChanges={isTracking} stopPropagation />;
}
