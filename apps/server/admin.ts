import { text } from 'node:stream/consumers';

import promptForPassword from '@inquirer/password';
import { Command } from 'commander';

import { resetPasswordAsOperator, resetTwoStepAsOperator } from '#platform/auth/operator-resets';
import { openPlatform } from '#platform/open-platform';
import { createWorkspace } from '#platform/organisation/workspaces';
import type { Platform } from '#platform/platform';
import { markRestored } from '#platform/restore/recovery';
import { parseSettings } from '#platform/settings';

import { createProductionPorts } from './adapters/ports.ts';
import { serverModules } from './src/modules.ts';
import { runProgram } from './src/process.ts';

interface AccountOptions {
  readonly domain: string;
  readonly email: string;
}

interface WorkspaceOptions extends AccountOptions {
  readonly name: string;
  readonly administratorName?: string;
}

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return promptForPassword({ message: 'Password:', mask: true });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

async function runWithPlatform(run: (platform: Platform) => Promise<void>): Promise<void> {
  const settings = parseSettings(process.env);
  const { platform, close } = await openPlatform(settings, createProductionPorts(settings), serverModules);
  await run(platform).finally(close);
}

const program = new Command('npm run admin --');

program
  .command('create-workspace')
  .description(
    'Create a workspace and its first administrator. The password comes from a prompt or standard input.',
  )
  .requiredOption('--domain <domain>', 'what people type under Workspace when they sign in')
  .requiredOption('--name <name>', 'the name of the organisation')
  .requiredOption('--email <email>', "the administrator's e-mail address")
  .option('--administrator-name <name>', "the administrator's name")
  .action((options: WorkspaceOptions) =>
    runWithPlatform(async (platform) => {
      await createWorkspace(platform, { ...options, password: await readPassword() });
      console.log(
        `Created ${options.domain}. Sign in at ${platform.settings.publicUrl}/admin as ${options.email}.`,
      );
    }),
  );

function addAccountCommand(name: string): Command {
  return program
    .command(name)
    .requiredOption('--domain <domain>', "the workspace's domain")
    .requiredOption('--email <email>', "the account's e-mail address");
}

addAccountCommand('reset-password')
  .description(
    "Replace an account's password with one from a prompt or standard input, and revoke its sessions.",
  )
  .action(({ domain, email }: AccountOptions) =>
    runWithPlatform(async (platform) => {
      await resetPasswordAsOperator(platform, { workspace: domain, email }, await readPassword());
      console.log(`Replaced the password of ${email}.`);
    }),
  );

addAccountCommand('reset-two-step')
  .description("Remove an account's authenticator key and recovery codes, and revoke its sessions.")
  .action(({ domain, email }: AccountOptions) =>
    runWithPlatform(async (platform) => {
      await resetTwoStepAsOperator(platform, { workspace: domain, email });
      console.log(`Removed two-step sign-in from ${email}.`);
    }),
  );

program
  .command('mark-restored')
  .description('After restoring a snapshot or a point in time, run this before any server starts.')
  .action(() =>
    runWithPlatform(async ({ database }) => {
      await markRestored(database);
      console.log('The next start ends all sessions and sends no queued mail.');
    }),
  );

await runProgram(async () => {
  await program.parseAsync();
});
