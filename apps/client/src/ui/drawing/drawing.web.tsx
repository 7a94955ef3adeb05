import { createElement, type ReactNode } from 'react';

import { getRootAttributes } from './root-attributes.ts';
import type { DrawingProps } from './types.ts';

/** Plain elements render several times faster than react-native-svg's, and keep it out of the download. */
export function Drawing(props: DrawingProps): ReactNode {
  return (
    <svg {...getRootAttributes(props)}>
      {props.shapes.map(([name, attributes]) => createElement(name, attributes))}
    </svg>
  );
}
