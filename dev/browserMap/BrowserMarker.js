import L from 'leaflet';
import { createContext, useContext, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

// Leaflet adds a marker's y coordinate to its z-index.
const Z_INDEX_STEP = 10_000;
const ACTIVATION_KEYS = ['Enter', ' '];

export const LeafletMapContext = createContext(null);

function createLayer({ lat, lng, width, height, anchorY, zIndex, onPress }, contentElement) {
  return L.marker([lat, lng], {
    icon: L.divIcon({
      html: contentElement,
      className: 'map-marker',
      iconSize: [width, height],
      iconAnchor: [width / 2, anchorY],
    }),
    zIndexOffset: zIndex * Z_INDEX_STEP,
    interactive: Boolean(onPress),
    keyboard: Boolean(onPress),
    autoPanOnFocus: false,
  });
}

export default function BrowserMarker({ marker, onPress }) {
  const map = useContext(LeafletMapContext);
  const [contentElement] = useState(() => document.createElement('div'));
  const [layer] = useState(() => createLayer(marker, contentElement));
  const { lat, lng, label } = marker;

  const handleActivation = useEffectEvent(({ type, originalEvent }) => {
    if (type === 'click' || ACTIVATION_KEYS.includes(originalEvent.key)) {
      onPress();
    }
  });

  useLayoutEffect(() => {
    layer.addTo(map).on('click keypress', (event) => handleActivation(event));
    return () => {
      layer.off('click keypress').remove();
    };
  }, [layer, map]);

  useLayoutEffect(() => {
    layer.setLatLng([lat, lng]);
    if (label) {
      const role = layer.options.interactive ? 'button' : 'img';
      Object.assign(layer.getElement(), { role, ariaLabel: label });
    }
  }, [label, lat, layer, lng, map]);

  return createPortal(marker.content, contentElement);
}
