import type {Generated} from 'kysely';

import type {Period} from '../../core/geo/periods';

/** map_cells and map_tiles are absent: they are accessed only through SQL templates. */
export interface MapTables {
  map_points: {
    account_id: string;
    id: string;
    hour: Date;
    created_at: Generated<Date>;
    avg_leq_db: number;
    max_db: number;
    cell_row: number;
    cell_column: number;
    period: Period;
  };
  map_dirty_tiles: {id: Generated<number>; tile_row: number; tile_column: number};
}
