import {useLayoutEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRootNavigation} from './routes.ts';

/** Renders its children at the end of the screen's native header. */
export function HeaderActions({children}: {children: ReactNode}): null {
  const navigation = useRootNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({headerRight: () => <View style={styles.row}>{children}</View>});
    return () => navigation.setOptions({headerRight: undefined});
  }, [children, navigation]);
  return null;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
