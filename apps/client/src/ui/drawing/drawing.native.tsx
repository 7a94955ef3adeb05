import { type ComponentType, createElement, type ReactNode } from 'react';
import { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Svg } from 'react-native-svg';

import { getRootAttributes } from './root-attributes.ts';
import type { DrawingProps } from './types.ts';

const COMPONENTS_BY_NAME: Readonly<Record<string, ComponentType>> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

export function Drawing(props: DrawingProps): ReactNode {
  return (
    <Svg {...getRootAttributes(props)}>
      {props.shapes.map(([name, attributes]) => {
        const Shape = COMPONENTS_BY_NAME[name];
        if (!Shape) throw new Error(`The SVG element "${name}" is not supported`);
        return createElement(Shape, attributes);
      })}
    </Svg>
  );
}
