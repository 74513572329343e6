import type { AccountTables } from '../modules/accounts/tables';
import type { CourseTables } from '../modules/courses/tables';
import type { LawTables } from '../modules/laws/tables';
import type { PlaceTables } from '../modules/places/tables';
import type { PublicationTables } from '../modules/publications/tables';
import type { ScienceTables } from '../modules/science/tables';
import type { StoreTables } from '../modules/store/tables';
import type { TagTables } from '../modules/tags/tables';
import type { VehicleTables } from '../modules/vehicles/tables';

export interface Tables
  extends
    AccountTables,
    CourseTables,
    LawTables,
    PlaceTables,
    PublicationTables,
    ScienceTables,
    StoreTables,
    TagTables,
    VehicleTables {
  idempotencyKeys: { id: string; fingerprint: Buffer };
}
