import { AgencyError } from '../../AgencyError';
import { toAnyOf, upsertRecords } from '../bulkQueries';
import { compareRecords } from '../compareRecords';
import type { Importer } from '../ImportJob';
import { parseUniqueRows } from '../parseRows';
import type { Row } from '../table/Row';
import { createDateParser } from '../values/parseDate';
import { parseProductRow, productColumns, type ProductField } from './parseProductRow';

interface Requirement {
  row: Row<ProductField>;
  licenseCode: string;
}

function assertLicensesExist(requirements: Requirement[], licenseCodes: Set<string>): void {
  const errors = requirements
    .filter(({ licenseCode }) => !licenseCodes.has(licenseCode))
    .map(
      ({ row, licenseCode }) =>
        row.createError(`no license has the code ${licenseCode}`, 'requiredLicenseCodes').message,
    );
  if (errors.length > 0) throw new AgencyError('A permit requires an unknown license.', errors);
}

export const productImporter: Importer<ProductField> = {
  columns: productColumns,

  async importTable(job) {
    const parseDate = createDateParser(job.dateOptions);
    const storedRecords = await job.db
      .selectFrom('products')
      .selectAll()
      .orderBy('validFrom')
      .execute();
    const storedIds = new Map(
      storedRecords.map(({ code, validFrom, id }) => [`${code} ${validFrom}`, id]),
    );
    const requirements: Requirement[] = [];

    const fileRecords = parseUniqueRows(job, 'code', row => {
      const product = parseProductRow(row, parseDate);
      requirements.push(...product.requiredLicenseCodes.map(licenseCode => ({ row, licenseCode })));
      const id = storedIds.get(`${product.code} ${product.validFrom}`) ?? product.id;
      return { ...product, id, isOnSale: true };
    });
    const licenses = [...storedRecords, ...fileRecords].filter(({ kind }) => kind === 'license');
    assertLicensesExist(requirements, new Set(licenses.map(({ code }) => code)));

    const latestByCode = new Map(storedRecords.map(product => [product.code, product]));
    const { recordsToSave, idsToRemove } = compareRecords(job, {
      noun: 'product',
      describeRecord: ({ name, code, validFrom }) => `${name} (${code}, from ${validFrom})`,
      fileRecords,
      storedRecords,
      // Next year's catalog does not replace this year's.
      isRemovable: ({ isOnSale, validTo }) =>
        isOnSale && fileRecords.some(({ validFrom }) => validFrom <= validTo),
      findPredecessor: ({ code }) => latestByCode.get(code),
    });
    await upsertRecords(job.db, 'products', 'id', recordsToSave);
    await job.db
      .updateTable('products')
      .set({ isOnSale: false })
      .where('id', '=', toAnyOf(idsToRemove))
      .execute();
  },
};
