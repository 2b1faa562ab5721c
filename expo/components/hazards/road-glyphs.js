// Two icons that Lucide lacks, drawn on its grid. No JSX, since Node loads them to draw the map's markers.
import { createElement } from 'react';
import { Path, Svg } from 'react-native-svg';

function glyphOf(path) {
    return function Glyph({ color, size, strokeWidth }) {
        return createElement(
            Svg,
            { height: size, viewBox: '0 0 24 24', width: size },
            createElement(Path, {
                d: path,
                fill: 'none',
                stroke: color,
                strokeLinecap: 'round',
                strokeLinejoin: 'round',
                strokeWidth,
            }),
        );
    };
}

export const TrafficLight = glyphOf(
    'M10 2h4a3 3 0 0 1 3 3v14a3 3 0 0 1-3 3h-4a3 3 0 0 1-3-3V5a3 3 0 0 1 3-3zM12 6.2a.8.8 0 1 0 .01 0M12 11.2a.8.8 0 1 0 .01 0M12 16.2a.8.8 0 1 0 .01 0M4 6l3 2M20 6l-3 2M4 14l3 2M20 14l-3 2',
);

export const SeatBelt = glyphOf(
    'M12 2a3 3 0 1 0 .01 0M5 21v-5a5 5 0 0 1 5-5h4a5 5 0 0 1 5 5v5M20 8 6 21M3 21h18',
);
