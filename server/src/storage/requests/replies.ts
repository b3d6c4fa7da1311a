import { and, eq, lt } from 'drizzle-orm';
import { replies } from '../schema/requests';
import { statement, unscopedStatement } from '../statement';

type Reply = typeof replies.$inferSelect;

export const selectReply = statement((orm, _, { employeeId, key }: Pick<Reply, 'employeeId' | 'key'>) =>
  orm
    .select({ fingerprint: replies.fingerprint, answer: replies.answer })
    .from(replies)
    .where(and(eq(replies.employeeId, employeeId), eq(replies.key, key))),
);

export const insertReply = statement((orm, _, { employeeId, key, fingerprint, answer, at }: Reply) =>
  orm.insert(replies).values({ employeeId, key, fingerprint, answer, at }),
);

export const deleteRepliesBefore = unscopedStatement((orm, { before }: { before: Date }) =>
  orm.delete(replies).where(lt(replies.at, before)),
);
