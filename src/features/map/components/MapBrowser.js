import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../core/services';
import { useBackHandler } from '../../../ui/useBackHandler';
import { useMapActions } from '../hooks/useMapActions';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapContent } from '../hooks/useMapContent';
import { useMapMarkers } from '../hooks/useMapMarkers';
import { useMapRequests } from '../hooks/useMapRequests';
import { filtersCleared, overlayClosed, selectMapState } from '../mapSlice';
import MapFooter from './MapFooter';
import MapSearch from './MapSearch';
import PinCard from './PinCard';
import PinListSheet from './PinListSheet';

/** The map and its layers, from the bottom: card strip, pin card, search, list. */
export default function MapBrowser({ layout }) {
  const dispatch = useDispatch();
  const { MapView } = useServices();
  const isFocused = useIsFocused();
  const { selectedPin, isCardOpen, isSearchOpen, list, scope } = useSelector(selectMapState);
  const [cardHeight, setCardHeight] = useState(layout.padding.bottom);
  const mapCamera = useMapCamera(layout.paddedSize);
  const content = useMapContent(mapCamera.camera, layout);
  const actions = useMapActions(mapCamera, content);
  const markers = useMapMarkers(content, actions, mapCamera.camera.zoom);
  const { clearSelection } = actions;
  const isCovered = isSearchOpen || list !== null;

  useMapRequests(actions, content);
  // The search and the list handle Back themselves.
  useBackHandler(isFocused && !isCovered && Boolean(selectedPin ?? scope), () =>
    selectedPin ? clearSelection() : dispatch(filtersCleared()),
  );

  function handleCameraChange(camera) {
    mapCamera.recordCamera(camera);
    // The strip restarts at its first card in a new view.
    if (selectedPin && !isCardOpen) {
      clearSelection();
    }
  }

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        inert={isCovered}
        style={StyleSheet.absoluteFill}
      >
        <MapView
          ref={mapCamera.mapRef}
          initialCamera={mapCamera.initialCamera}
          padding={layout.padding}
          markers={markers}
          onCameraChange={handleCameraChange}
          onPress={clearSelection}
        />
        <MapFooter
          content={content}
          actions={actions}
          width={layout.paddedSize.width}
          cardHeight={cardHeight}
        />
        {isCardOpen && (
          <PinCard pin={selectedPin} onHeightChange={setCardHeight} onClose={clearSelection} />
        )}
      </View>
      <MapSearch show={content.show} onSelect={actions.openSearchResult} />
      {list && isFocused && (
        <PinListSheet
          stackedPins={list.pins}
          content={content}
          actions={actions}
          onClose={() => dispatch(overlayClosed())}
        />
      )}
    </>
  );
}
