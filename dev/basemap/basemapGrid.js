/** Tiles up to this zoom are cut from the overview; deeper ones from the cell that contains them. */
export const CELL_ZOOM = 5;
export const OVERVIEW_NAME = 'overview';
export const TILE_EXTENT = 2048;
/** The reply while a tile's source file is being built. */
export const PENDING_STATUS = 202;

export function getSourceName({ z, x, y }) {
  return z <= CELL_ZOOM ? OVERVIEW_NAME : getCellName(x >> (z - CELL_ZOOM), y >> (z - CELL_ZOOM));
}

export function getCellName(x, y) {
  return `${x}-${y}`;
}
