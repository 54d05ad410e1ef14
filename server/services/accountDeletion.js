import { and, eq, ne } from 'drizzle-orm';
import { emailCodes, memberships, sessions, users, workspaces } from '../db/schema/index.js';
import { IS_ACTIVE_MEMBERSHIP, lockUserWorkspaces } from './access.js';
import { createLastAdminError, findOtherAdmin } from './memberships.js';
import { advanceRevision, restampCreatorLinks } from './revisions.js';
import { endSessions } from './sessions.js';
import { lockUser } from './users.js';
import { saveWorkspaceSettings } from './workspaces.js';

async function getRemainingTeam(tx, workspace, userId) {
  const memberCount = await tx.$count(
    memberships,
    and(
      eq(memberships.workspaceId, workspace.id),
      ne(memberships.userId, userId),
      IS_ACTIVE_MEMBERSHIP,
    ),
  );
  const admin = await findOtherAdmin(tx, { workspaceId: workspace.id, userId });
  return { workspace, memberCount, admin };
}

/**
 * Deletes the account and the workspaces that have no other member. In the others, the user's links
 * stay without a creator, and ownership passes to the longest-standing admin.
 */
export function deleteAccount(db, caller) {
  return db.transaction(async (tx) => {
    const user = await lockUser(tx, caller.userId);
    const teams = [];
    for (const workspace of await lockUserWorkspaces(tx, user.id)) {
      teams.push(await getRemainingTeam(tx, workspace, user.id));
    }
    const teamsWithoutAdmin = teams.filter(({ memberCount, admin }) => memberCount > 0 && !admin);
    if (teamsWithoutAdmin.length > 0) {
      throw createLastAdminError(teamsWithoutAdmin.map(({ workspace }) => workspace.name).sort());
    }

    await endSessions(tx, eq(sessions.userId, user.id));
    for (const { workspace, memberCount, admin } of teams) {
      if (memberCount === 0) {
        await tx.delete(workspaces).where(eq(workspaces.id, workspace.id));
      } else if (workspace.ownerId === user.id) {
        await saveWorkspaceSettings(tx, workspace.id, { ownerId: admin.userId });
      } else {
        // Invalidates a concurrent import's plan, which can name this user as a creator.
        await advanceRevision(tx, workspace.id);
      }
    }
    await restampCreatorLinks(tx, user.id);
    await tx.delete(emailCodes).where(eq(emailCodes.email, user.email));
    await tx.delete(users).where(eq(users.id, user.id));
  });
}
