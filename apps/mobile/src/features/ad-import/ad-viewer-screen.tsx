import {useHeaderHeight} from '@react-navigation/elements';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {ZoomView} from '../../ui/zoom-view.tsx';
import type {ScreenProps} from '../navigation/routes.ts';
import {AdImage} from './ad-image.tsx';

export function AdViewerScreen({route}: ScreenProps<'AdViewer'>): ReactElement {
  const {width, height: windowHeight} = useWindowDimensions();
  const height = windowHeight - useHeaderHeight();
  return (
    <ZoomView viewport={{width, height}}>
      <AdImage uri={route.params.imageUri} style={styles.image} />
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  image: {flex: 1, borderRadius: 0},
});
