// The cell around each row of a FlashList.
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export function ListCell({
  style: { left, ...placed },
  onLayout,
  ...cell
}: Omit<ViewProps, 'style'> & { style: ViewStyle }): ReactNode {
  // A size can arrive after the list has shrunk, and FlashList throws if the old row is told of it.
  const reportSize = useRef(onLayout);
  useLayoutEffect(() => {
    reportSize.current = onLayout;
    return () => void (reportSize.current = undefined);
  }, [onLayout]);

  return (
    <View
      {...cell}
      onLayout={(event) => reportSize.current?.(event)}
      // FlashList places a cell from the left, which a browser does not mirror.
      style={[placed, { start: left }]}
    />
  );
}
