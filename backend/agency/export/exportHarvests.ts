import type { DataContext } from '../../context';
import {
  buildReport,
  formatLocalTime,
  isInDateSpan,
  toRegionDate,
  type ExportOptions,
  type Report,
} from './report';

export async function exportHarvests(
  { db }: DataContext,
  { dateSpan }: ExportOptions,
): Promise<Report> {
  const tags = await db
    .selectFrom('tags')
    .innerJoin('licenses', 'licenses.id', 'tags.licenseId')
    .innerJoin('customerRecords', 'customerRecords.id', 'tags.customerRecordId')
    .selectAll('tags')
    .select(['licenses.number', 'licenses.holderName', 'licenses.species', 'customerId'])
    .where(isInDateSpan(toRegionDate('tags.takenAt'), dateSpan))
    .orderBy('tags.takenAt')
    .execute();

  return buildReport(tags, {
    Confirmation: tag => tag.confirmation,
    Taken: tag => formatLocalTime(tag.takenAt),
    Species: tag => tag.species,
    'Sex and Age': tag => tag.sexAge,
    'Weight (lb)': tag => tag.weightLb,
    Latitude: tag => tag.lat,
    Longitude: tag => tag.lng,
    Permit: tag => tag.number,
    Hunter: tag => tag.holderName,
    'Customer ID': tag => tag.customerId,
    Received: tag => formatLocalTime(tag.receivedAt),
  });
}
