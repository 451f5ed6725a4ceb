// A map that opens with all the given agents in view.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Agent } from '@domain/agents/agent';
import { MAP_SPAN, PlaceMap } from '../PlaceMap';

const MARGIN = 1.8;

function extentOf(degrees: number[]): { middle: number; span: number } {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return { middle: (least + most) / 2, span: most - least };
}

export function AgentMap({
  agents,
  onPress,
}: {
  agents: Agent[];
  onPress?(agentId: string): void;
}): ReactNode {
  const northward = extentOf(agents.map(({ lat }) => lat));
  const eastward = extentOf(agents.map(({ lng }) => lng));
  return (
    <PlaceMap
      centre={{ lat: northward.middle, lng: eastward.middle }}
      spanDegrees={Math.max(MARGIN * northward.span, MARGIN * eastward.span, MAP_SPAN.street)}
      markers={agents.map(({ userId, name, lat, lng }) => ({ id: userId, label: name, lat, lng }))}
      onMarkerPress={onPress}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 280 },
});
