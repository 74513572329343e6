import { describe, expect, test } from 'vitest';
import { buildLicense } from '../../test/factories/store';
import { springPermit } from '../../test/factories/tags';
import { findDefaultPermit, listTurkeyPermits, sumRemainingTags } from './turkeyPermits';

const TODAY = '2027-05-04';
const permit = buildLicense(springPermit);
const otherPermit = buildLicense(springPermit);
const buildTags = (...statuses: string[]) =>
  statuses.map(status => ({ licenseId: permit.id, status }));

describe('listTurkeyPermits', () => {
  test('leaves out other licenses, and revoked and upcoming permits', () => {
    const licenses = [
      buildLicense(),
      { ...permit, status: 'revoked' as const },
      { ...permit, validFrom: '2027-05-05' },
    ];
    expect(listTurkeyPermits(licenses, [], TODAY)).toEqual([]);
  });

  test('counts queued tags but not rejected ones', () => {
    const [{ remainingTagCount }] = listTurkeyPermits(
      [permit],
      buildTags('queued', 'rejected'),
      TODAY,
    );
    expect(remainingTagCount).toBe(1);
  });

  test('offers an expired permit for seven more days', () => {
    expect(listTurkeyPermits([permit], [], '2027-06-12')).toMatchObject([{ isActive: false }]);
    expect(listTurkeyPermits([permit], [], '2027-06-13')).toEqual([]);
  });

  test('offers a long-expired permit while it has a tag to correct', () => {
    expect(listTurkeyPermits([permit], buildTags('rejected'), '2027-09-01')).toHaveLength(1);
  });
});

describe('findDefaultPermit', () => {
  test('chooses the only permit with a tag left', () => {
    const permits = listTurkeyPermits(
      [permit, otherPermit],
      buildTags('confirmed', 'queued'),
      TODAY,
    );
    expect(findDefaultPermit(permits)?.license).toBe(otherPermit);
  });

  test('leaves the choice between two usable permits to the hunter', () => {
    expect(findDefaultPermit(listTurkeyPermits([permit, otherPermit], [], TODAY))).toBeUndefined();
  });
});

test('sumRemainingTags adds up the permits', () => {
  const permits = listTurkeyPermits([permit, otherPermit], buildTags('confirmed'), TODAY);
  expect(sumRemainingTags(permits)).toBe(3);
});
