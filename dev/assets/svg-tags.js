// A Node module hook that lets the app's glyphs render to markup, by answering for react-native-svg with plain tags.
import { omit } from 'es-toolkit';
import { createElement } from 'react';

export const Circle = 'circle';
export const Line = 'line';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = (props) => createElement('svg', omit(props, ['testID']));

export function resolve(specifier, context, nextResolve) {
    return nextResolve(
        specifier === 'react-native-svg' ? import.meta.url : specifier,
        context,
    );
}
