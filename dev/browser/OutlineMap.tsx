// A map with no tiles: Iraq and its neighbours from packaged outlines, to drag and to zoom.
import { geoGraticule, geoMercator, geoPath } from 'd3-geo';
import { clamp } from 'es-toolkit/math';
import { useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';
import { GOVERNORATES } from '@domain/agents/governorates';
import type { Point } from '@domain/point';
import { IconButton } from '@/components/ui/IconButton';
import { TYPE_SCALE } from '@/config/typography';
import { useLocale } from '@/i18n/locale';
import type { MapProps } from '@/types/map';

const IRAQ_ID = '368';
const NEIGHBOUR_IDS = ['364', '400', '414', '682', '760', '792'];
// Outlines show nothing at the scale of a street, so a bare map opens wider.
const BARE_SPAN_DEGREES = 2.4;

const world = atlas as unknown as Topology<{ countries: GeometryCollection }>;
const countries = feature(world, world.objects.countries).features.filter(({ id }) =>
  [IRAQ_ID, ...NEIGHBOUR_IDS].includes(String(id)),
);

const GRID = geoGraticule()
  .extent([
    [36, 27],
    [52, 40],
  ])
  .step([0.5, 0.5])();

export default function OutlineMap(props: MapProps): ReactNode {
  const { markers = [], isStill, onMove, onMarkerPress } = props;
  const { t, language } = useLocale();
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const [centre, setCentre] = useState(props.centre);
  const [span, setSpan] = useState(
    Math.max(props.spanDegrees, markers.length > 1 ? 0 : BARE_SPAN_DEGREES),
  );
  const drag = useRef<((event: PointerEvent) => void) | null>(null);

  const projection = geoMercator()
    .center([centre.lng, centre.lat])
    .translate([width / 2, height / 2])
    .scale((Math.min(width, height) * 150) / (Math.PI * span));
  const outline = geoPath(projection);
  const placed = ({ lat, lng }: Point): string => `translate(${projection([lng, lat])?.join()})`;
  const zoom = (factor: number): void => setSpan(clamp(span * factor, 0.01, 20));

  function startDrag({ clientX: fromX, clientY: fromY }: PointerEvent): void {
    drag.current = ({ clientX, clientY }) => {
      const [lng = 0, lat = 0] =
        projection.invert?.([width / 2 + fromX - clientX, height / 2 + fromY - clientY]) ?? [];
      setCentre({ lat, lng });
      onMove?.({ lat, lng });
    };
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <svg
        role="group"
        aria-label={t('media.map')}
        width="100%"
        height="100%"
        fontFamily={TYPE_SCALE.label.fontFamily}
        fontSize={11}
        textAnchor="middle"
        style={{ background: '#BFDDF0', cursor: 'grab', touchAction: 'none', userSelect: 'none' }}
        onPointerDown={startDrag}
        onPointerMove={(event) => (event.buttons ? drag.current?.(event) : (drag.current = null))}
        onWheel={({ deltaY }) => zoom(2 ** (deltaY / 300))}
      >
        {countries.map((country) => (
          <path
            key={country.id}
            d={outline(country) ?? ''}
            fill={country.id === IRAQ_ID ? '#F4EBD3' : '#DDDAD2'}
            stroke="#8E8672"
          />
        ))}
        <path d={outline(GRID) ?? ''} fill="none" stroke="#8E8672" strokeOpacity={0.18} />
        {Object.entries(GOVERNORATES).map(([id, capital]) => (
          <g key={id} transform={placed(capital)} fill="#4A4232">
            <circle r={2.5} />
            <text y={14}>{capital.names[language]}</text>
          </g>
        ))}
        {markers.map((marker) => (
          <g
            key={marker.id}
            role="button"
            aria-label={marker.label}
            transform={placed(marker)}
            cursor="pointer"
            onClick={() => onMarkerPress?.(marker.id)}
          >
            <title>{marker.label}</title>
            <path d="M0 0C-4-8-11-13-11-21a11 11 0 0 1 22 0C11-13 4-8 0 0" fill="#D21F1F" />
            <circle cy={-21} r={4} fill="#FFFFFF" />
          </g>
        ))}
      </svg>
      {!isStill && (
        <View style={styles.zoom}>
          <IconButton look="floating" icon="add" label="Zoom in" onPress={() => zoom(0.5)} />
          <IconButton look="floating" icon="remove" label="Zoom out" onPress={() => zoom(2)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', top: 4, end: 4 },
});
