import type { ViewProps } from 'react-native';

import type { Point } from './zoomGeometry';

const DIRECTIONS = [
  { name: 'moveLeft', label: 'Move left', x: -1, y: 0 },
  { name: 'moveRight', label: 'Move right', x: 1, y: 0 },
  { name: 'moveUp', label: 'Move up', x: 0, y: -1 },
  { name: 'moveDown', label: 'Move down', x: 0, y: 1 },
];

/** Returns the accessibility actions that replace a drag. Each moves by `distance`. */
export function createMoveActions(distance: number, onMove: (offset: Point) => void): ViewProps {
  return {
    accessible: true,
    accessibilityActions: DIRECTIONS.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent }) {
      const direction = DIRECTIONS.find(({ name }) => name === nativeEvent.actionName);
      if (direction) onMove({ x: direction.x * distance, y: direction.y * distance });
    },
  };
}
