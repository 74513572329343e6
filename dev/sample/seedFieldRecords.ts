import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { getToday, type ServerContext } from '../../backend/context';
import type { Account } from '../../backend/modules/accounts/sessions';
import { createObservation, listObservations } from '../../backend/modules/science/observations';
import { storePhoto } from '../../backend/modules/science/photos';
import { joinProject, listProjects, listTaxa } from '../../backend/modules/science/projects';
import { listTags } from '../../backend/modules/tags/queries';
import { createTag } from '../../backend/modules/tags/service';
import { addDays, getYear } from '../../domain/dates/calendarDate';
import { toTimestamp } from '../../domain/dates/timestamp';
import { TURKEY_SPECIES } from '../../domain/store/product';
import { region } from '../../region/region';

const sampleObservations = [
  {
    projectTitle: 'Loon and Heron Watch',
    scientificName: 'Gavia immer',
    ageDays: 4,
    photoFileNames: ['loon.svg'],
    details: {
      count: 2,
      lat: 44.1052,
      lng: -69.0985,
      notes: 'A pair diving inside the breakwater.',
    },
  },
  {
    projectTitle: 'Mammals and Their Tracks',
    scientificName: 'Alces alces',
    ageDays: 12,
    photoFileNames: [],
    details: { count: 1, lat: 45.4731, lng: -69.5412, notes: 'A cow at the edge of a cutting.' },
  },
  {
    projectTitle: 'Mammals and Their Tracks',
    scientificName: 'Vulpes vulpes',
    ageDays: 30,
    photoFileNames: [],
    details: { count: 1, lat: 44.3384, lng: -69.8127, notes: '' },
  },
];

/** The bird is on last year's permit, which leaves this year's tags free. */
async function seedHarvest(context: ServerContext, resident: Account): Promise<void> {
  const lastYear = getYear(getToday(context)) - 1;
  const permit = await context.db
    .selectFrom('licenses')
    .select('id')
    .where('customerRecordId', '=', resident.customerRecordId)
    .where('species', '=', TURKEY_SPECIES)
    .where('validFrom', '=', `${lastYear}-01-01`)
    .executeTakeFirst();
  if (!permit || (await listTags(context.db, resident)).length > 0) return;
  await createTag(context, resident, {
    id: randomUUID(),
    licenseId: permit.id,
    takenAt: toTimestamp({ date: `${lastYear}-05-09`, time: '06:12' }, region.timeZone),
    lat: 44.3879,
    lng: -69.9667,
    sexAge: 'adult_male',
    weightLb: 21.5,
  });
}

async function seedPhoto(context: ServerContext, userId: string, fileName: string) {
  const id = randomUUID();
  const filePath = fileURLToPath(new URL(`photos/${fileName}`, import.meta.url));
  await storePhoto(context, { id, userId }, await sharp(filePath).png().toBuffer());
  return id;
}

async function seedObservations(context: ServerContext, { userId }: Account): Promise<void> {
  if ((await listObservations(context.db, userId)).length > 0) return;
  const projects = await listProjects(context.db);
  const taxa = await listTaxa(context.db);
  for (const sample of sampleObservations) {
    const project = projects.find(({ title, active }) => active && title === sample.projectTitle);
    const taxon = taxa.find(({ scientificName }) => scientificName === sample.scientificName);
    if (!project || !taxon) continue;

    const date = addDays(getToday(context), -sample.ageDays);
    await joinProject(context, userId, project.id);
    await createObservation(context, userId, {
      ...sample.details,
      id: randomUUID(),
      projectId: project.id,
      taxonId: taxon.id,
      observedAt: toTimestamp({ date, time: '08:20' }, region.timeZone),
      photoIds: await Promise.all(
        sample.photoFileNames.map(name => seedPhoto(context, userId, name)),
      ),
    });
  }
}

export async function seedFieldRecords(context: ServerContext, resident: Account): Promise<void> {
  await seedHarvest(context, resident);
  await seedObservations(context, resident);
}
