// The frame over a photo that is being cropped. Its parts are placed from the photo's centre, which a
// right-to-left layout leaves where it is.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { withCornerMoved, withCropMoved, type Crop, type CropCorner } from '@domain/media/crop';
import { CORNER, MIN_TARGET, RIM_WIDTH } from '@/config/metrics';
import { INK } from '@/config/palette';

const CORNERS: CropCorner[] = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
];

interface Props {
  /** Of the photo as it is drawn. */
  width: number;
  height: number;
  crop: Crop;
  onChange(crop: Crop): void;
}

export function CropFrame({ width, height, crop, onChange }: Props): ReactNode {
  const [grip, setGrip] = useState({ pageX: 0, pageY: 0, crop });

  const centredOn = (x: number, y: number): ViewProps['style'] => ({
    transform: [{ translateX: (x - 0.5) * width }, { translateY: (y - 0.5) * height }],
  });
  const dragging = (move: (from: Crop, dx: number, dy: number) => Crop): ViewProps => ({
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent: { pageX, pageY } }) => setGrip({ pageX, pageY, crop }),
    onResponderMove: ({ nativeEvent: { pageX, pageY } }) =>
      onChange(move(grip.crop, (pageX - grip.pageX) / width, (pageY - grip.pageY) / height)),
  });

  return (
    <>
      <View style={[styles.photo, { width, height }]}>
        <View
          {...dragging(withCropMoved)}
          style={[
            styles.frame,
            { width: (crop.right - crop.left) * width, height: (crop.bottom - crop.top) * height },
            centredOn((crop.left + crop.right) / 2, (crop.top + crop.bottom) / 2),
          ]}
        />
      </View>
      {CORNERS.map((corner) => (
        <View
          key={corner.join()}
          testID={`crop-${corner.join('-')}`}
          {...dragging((from, dx, dy) => withCornerMoved(from, corner, dx, dy))}
          style={[styles.handle, centredOn(crop[corner[0]], crop[corner[1]])]}
        >
          <View style={styles.knob} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // The shadow dims what is cut away.
  frame: {
    borderWidth: RIM_WIDTH,
    borderColor: INK.white,
    boxShadow: `0 0 0 1000px ${INK.overPicture}`,
  },
  handle: {
    position: 'absolute',
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderRadius: CORNER.round,
    borderColor: INK.white,
    backgroundColor: INK.accent,
  },
});
