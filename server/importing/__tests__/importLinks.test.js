import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase, createTestTeam } from '../../../test/helpers/index.js';
import { links } from '../../db/schema/index.js';
import { deleteAccount } from '../../services/accountDeletion.js';
import { createPlanner } from '../createPlanner.js';
import { importLinks } from '../importLinks.js';

it("gives a link to the importer when its owner's account is deleted during planning", async () => {
  const { db, drop } = await createTestDatabase();
  onTestFinished(drop);
  const { workspace, admin, member } = await createTestTeam({ db });
  const { createPlan } = createPlanner({ logger: console });
  const planner = {
    createPlan: vi.fn(createPlan).mockImplementationOnce(async (task) => {
      await deleteAccount(db, { userId: member.id });
      return createPlan(task);
    }),
  };
  const bytes = Buffer.from(`keyword,url,owner\nwiki,docs.example.test,${member.email}`);

  await importLinks({ db, planner }, { userId: admin.id }, workspace.id, { format: 'csv', bytes });

  expect(await db.select().from(links)).toMatchObject([{ keyword: 'wiki', creatorId: admin.id }]);
});
