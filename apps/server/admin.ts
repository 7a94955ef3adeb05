import { text } from 'node:stream/consumers';

import promptForPassword from '@inquirer/password';
import { Command } from 'commander';

import { openPlatform } from '#platform/open-platform';
import { createWorkspace } from '#platform/organisation/workspaces';
import type { Platform } from '#platform/platform';
import { parseSettings } from '#platform/settings';

import { createProductionPorts } from './adapters/ports.ts';
import { serverModules } from './src/modules.ts';
import { runProgram } from './src/process.ts';

interface WorkspaceOptions {
  readonly domain: string;
  readonly name: string;
  readonly email: string;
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

await runProgram(async () => {
  await program.parseAsync();
});
