import type { AmiConnection } from './ami.ts';

/** Returns the values under an AstDB family, by their key within it. */
export async function readFamily(ami: AmiConnection, family: string): Promise<Map<string, string>> {
  const entries = await ami.sendAction('DBGetTree', { Family: family });
  return new Map(
    entries.flatMap(({ Key, Val = '' }) => (Key ? [[Key.slice(`/${family}/`.length), Val]] : [])),
  );
}

const OWNER_FAMILY = 'atrium/owner';

/** Two workspaces on one PBX would overwrite each other's accounts and read each other's calls. */
export async function assertUnclaimed(ami: AmiConnection, workspaceId: string): Promise<void> {
  const ownerId = (await readFamily(ami, OWNER_FAMILY)).get('workspace') ?? workspaceId;
  if (ownerId !== workspaceId) {
    throw new Error(
      'This PBX serves another workspace. To release it, run "database deltree atrium" in its console.',
    );
  }
}

export async function claimPbx(ami: AmiConnection, workspaceId: string): Promise<void> {
  await assertUnclaimed(ami, workspaceId);
  await ami.sendAction('DBPut', { Family: OWNER_FAMILY, Key: 'workspace', Val: workspaceId });
}
