import {useHeaderHeight} from '@react-navigation/elements';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {Platform, ScrollView, StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {applyTouchMove, INITIAL_ZOOM, MAX_ZOOM_SCALE, type Point} from './pinch-zoom.ts';

interface ZoomViewProps {
  /** The size of the view, which starts directly under the screen's header. */
  viewport: {width: number; height: number};
  /** Android only. True while the view pans zoomed content, so that the enclosing pager must not scroll. */
  onPagingBlockedChange?(isPagingBlocked: boolean): void;
  children: ReactNode;
}

function ScrollZoomView({viewport, children}: ZoomViewProps): ReactElement {
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} alwaysBounceVertical={false}>
      <View style={viewport}>
        <View style={styles.doubleResolution}>{children}</View>
      </View>
    </ScrollView>
  );
}

function ResponderZoomView({viewport, onPagingBlockedChange, children}: ZoomViewProps): ReactElement {
  const headerHeight = useHeaderHeight();
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const latestTouches = useRef<Point[]>([]);
  const isZoomed = zoom.scale > 1;

  function recordTouches({nativeEvent}: GestureResponderEvent): void {
    latestTouches.current = nativeEvent.touches.map(({pageX, pageY}) => ({
      x: pageX - viewport.width / 2,
      y: pageY - headerHeight - viewport.height / 2,
    }));
  }

  function moveContent(event: GestureResponderEvent): void {
    const previousTouches = latestTouches.current;
    recordTouches(event);
    const touches = latestTouches.current;
    setZoom((currentZoom) => applyTouchMove(currentZoom, previousTouches, touches, viewport));
  }

  return (
    <View
      onStartShouldSetResponder={({nativeEvent}) => isZoomed || nativeEvent.touches.length > 1}
      // Returning true prevents the native pager from intercepting the rest of the gesture.
      onResponderGrant={() => true}
      onResponderStart={recordTouches}
      onResponderMove={moveContent}
      onResponderEnd={recordTouches}
      onResponderRelease={() => onPagingBlockedChange?.(isZoomed)}
      onResponderTerminate={() => onPagingBlockedChange?.(isZoomed)}
      style={styles.clip}
    >
      <View style={[viewport, {transform: [{translateX: zoom.x}, {translateY: zoom.y}, {scale: zoom.scale}]}]}>
        <View style={styles.doubleResolution}>{children}</View>
      </View>
    </View>
  );
}

/** Zooms an image by pinching. Scroll views do that natively only on iOS. */
export const ZoomView = Platform.OS === 'ios' ? ScrollZoomView : ResponderZoomView;

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  // An image is decoded at its layout size, so twice the displayed size keeps its detail for zooming.
  doubleResolution: {position: 'absolute', inset: '-50%', transform: [{scale: 0.5}]},
});
