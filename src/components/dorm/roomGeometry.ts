/** The room's view box. All positions here are in its units. */
export const ROOM_WIDTH = 360;
export const ROOM_HEIGHT = 336;
export const FLOOR_Y = 206;
export const SHELF_Y = 158;

/** A square: `x` is its centre and `y` its base. */
export interface RoomPosition {
  x: number;
  y: number;
  size: number;
}

/** By slot index. A size of 56 is a 44-point target on the narrowest phone. */
export const SLOT_POSITIONS: readonly RoomPosition[] = [
  { x: 38, y: 92, size: 56 },
  { x: 97, y: 92, size: 56 },
  { x: 263, y: 92, size: 56 },
  { x: 322, y: 92, size: 56 },
  { x: 40, y: SHELF_Y + 2, size: 56 },
  { x: 96, y: SHELF_Y + 2, size: 56 },
  { x: 264, y: SHELF_Y + 2, size: 56 },
  { x: 320, y: SHELF_Y + 2, size: 56 },
  { x: 62, y: 260, size: 98 },
  { x: 298, y: 260, size: 98 },
  { x: 44, y: 330, size: 70 },
  { x: 316, y: 330, size: 70 },
];

export const PET_POSITION: RoomPosition = { x: 180, y: 308, size: 132 };

/** Returns the absolute style of `position` in a room that is drawn at `scale` points per unit. */
export function getPositionStyle({ x, y, size }: RoomPosition, scale: number) {
  return {
    position: 'absolute',
    left: (x - size / 2) * scale,
    top: (y - size) * scale,
    width: size * scale,
    height: size * scale,
  } as const;
}
