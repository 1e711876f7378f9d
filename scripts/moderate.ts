import { parseArgs } from 'node:util';

import { ABUSE_REASONS, abuseReasonSchema } from '@domain/abuse-reason';
import { reviewIdSchema } from '@domain/review';
import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { removeReview } from '../functions/src/reviews/remove-review';
import {
  listReports,
  requestDeletion,
  resolveUserId,
  restoreAccount,
  suspendAccount,
} from '../functions/src/safety/moderation';
import { getAccount } from '../functions/src/shared/accounts';

const USAGE = `Usage: npm run moderate -- --project <project id> <command>

  reports [--limit <count>]
  suspend <account> --reason <${ABUSE_REASONS.join('|')}>
  restore <account>
  delete <account> --confirm
  remove-review --review <review id>

<account> is a user id, or a phone number with its country code.`;

const commandSchema = z
  .discriminatedUnion('command', [
    z.object({ command: z.literal('reports'), limit: z.coerce.number().int().min(1).default(50) }),
    z.object({ command: z.literal('suspend'), reason: abuseReasonSchema }),
    z.object({ command: z.literal('restore') }),
    z.object({ command: z.literal('remove-review'), review: reviewIdSchema }),
    z.object({ command: z.literal('delete'), confirm: z.literal(true, 'Deletion is permanent') }),
  ])
  .and(z.object({ project: z.string().min(1), account: z.string() }));

function parseCommandLine(): z.infer<typeof commandSchema> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      project: { type: 'string' },
      limit: { type: 'string' },
      reason: { type: 'string' },
      review: { type: 'string' },
      confirm: { type: 'boolean' },
    },
  });
  // The shell splits an unquoted phone number at its spaces.
  const [command, ...accountParts] = positionals;
  const result = commandSchema.safeParse({ ...values, command, account: accountParts.join(' ') });
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n\n${USAGE}`);
  return result.data;
}

async function printReports(firestore: Firestore, maxCount: number): Promise<void> {
  const reports = await listReports(firestore, maxCount);
  if (reports.length === 0) console.log('No reports');
  for (const report of reports) {
    const { displayName, status } = (await getAccount(firestore, report.target.userId)) ?? {};
    // console.dir escapes the terminal control characters that user text can contain.
    console.dir({ ...report, target: { ...report.target, displayName, status } });
  }
}

async function main(): Promise<void> {
  const options = parseCommandLine();
  const firestore = getFirestore(initializeApp({ projectId: options.project }));
  if (options.command === 'reports') return printReports(firestore, options.limit);
  if (options.command === 'remove-review') {
    const isRemoved = await removeReview(firestore, options.review);
    if (!isRemoved) throw new Error(`No review has the id ${options.review}`);
    return console.log(`Removed review ${options.review}`);
  }

  const userId = await resolveUserId(firestore, options.account);
  switch (options.command) {
    case 'suspend': {
      const suspendedUserId = await suspendAccount(firestore, userId, options.reason);
      return console.log(`Suspended ${suspendedUserId ?? "the number's next account"}`);
    }
    case 'restore':
      await restoreAccount(firestore, userId);
      return console.log(`Restored ${userId}`);
    case 'delete':
      await requestDeletion(firestore, userId);
      return console.log(`Started the deletion of ${userId}`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
