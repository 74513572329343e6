import type { Command } from 'commander';
import { formatDate } from '../../../domain/format/formatDate';
import type { CredentialFacts } from '../../modules/licenses/credential';
import { revokeLicense, verifyCredential } from '../../modules/licenses/service';
import { logPublication, runPublication } from '../../modules/publications/service';
import type { DataContext } from '../../context';
import { AgencyError } from '../AgencyError';
import { joinLines, type CommandEnvironment } from './CommandEnvironment';

const invalidReasons = {
  upcoming: 'the license has not started yet',
  expired: 'the license has expired',
  revoked: 'the license was revoked',
  unknown: 'the signature is genuine, but no such license is on record',
};

function describeLicense(license: CredentialFacts): string[] {
  return [
    `${license.productName} ${license.number}`,
    `${license.holderName}, born ${formatDate(license.holderDob)}`,
    `${formatDate(license.validFrom)} to ${formatDate(license.validTo)}`,
  ];
}

async function revokeAndLog(context: DataContext, number: string) {
  const license = await revokeLicense(context, number);
  if (!license) throw new AgencyError(`No license has the number "${number}".`);
  if (!license.wasAlreadyRevoked) {
    const summary = `revoked ${license.number}`;
    await logPublication(context, { kind: 'licenses', source: 'revoke', summary });
  }
  return license;
}

export function addLicenseCommands(
  program: Command,
  { withContext, writeOutput }: CommandEnvironment,
): void {
  function printLicense(heading: string, license: CredentialFacts): void {
    writeOutput(joinLines([heading, ...describeLicense(license).map(line => `  ${line}`)]));
  }

  program
    .command('revoke')
    .description("withdraw a license for good; the holder's wallet shows it after its next sync")
    .argument('<number>', 'the license number, as in the wallet or the sales export')
    .option('--dry-run', 'show whose license it is, and change nothing')
    .action(async (number: string, { dryRun }: { dryRun?: boolean }) => {
      const license = await withContext(context =>
        runPublication(context, { isDryRun: dryRun }, transactionContext =>
          revokeAndLog(transactionContext, number),
        ),
      );
      const heading = dryRun ? 'Dry run: this would have revoked:' : 'Revoked:';
      printLicense(license.wasAlreadyRevoked ? 'Already revoked:' : heading, license);
    });

  program
    .command('verify')
    .description("check the text of a license's QR code; fails unless the license is valid today")
    .argument('<text>', 'the scanned text')
    .action(async (text: string) => {
      const license = await withContext(context => verifyCredential(context, text));
      if (!license) throw new AgencyError('Not valid: this agency did not sign this code.');
      if (license.status !== 'active') {
        throw new AgencyError(
          `Not valid: ${invalidReasons[license.status]}.`,
          describeLicense(license),
        );
      }
      printLicense('Valid:', license);
    });
}
