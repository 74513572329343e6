export interface VehicleTables {
  vehicles: { id: string; customerRecordId: string };
}
