import type { CalendarDate } from '../../../domain/dates/calendarDate';
import type { Timestamp } from '../../../domain/dates/timestamp';
import type { VehicleDetails } from '../../../domain/vehicles/vehicle';

export interface VehicleTables {
  vehicles: VehicleDetails & { id: string; customerRecordId: string; createdAt: Timestamp };
  /** One row for each paid term. A vehicle shows its latest decal that is not revoked. */
  decals: {
    number: string;
    vehicleId: string;
    orderId: string;
    validFrom: CalendarDate;
    validTo: CalendarDate;
    revokedAt: Timestamp | null;
  };
}
