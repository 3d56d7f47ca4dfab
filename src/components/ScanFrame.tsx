import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ScanRegion} from '../platform/camera';
import {createStylesHook, RADII} from '../theme';

/** Outlines the region of the camera view in which codes are read. */
export function ScanFrame({widthFraction, aspectRatio}: ScanRegion): ReactNode {
  const styles = useStyles();
  const [shorterSide, setShorterSide] = useState(0);
  return (
    <View
      onLayout={({nativeEvent: {layout}}) => setShorterSide(Math.min(layout.width, layout.height))}
      style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.frame, {width: shorterSide * widthFraction, aspectRatio}]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  frame: {
    borderWidth: 3,
    borderColor: colors.textOnFill,
    borderRadius: RADII.field,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
}));
