import { and, eq, lt } from 'drizzle-orm';
import { replies } from '../schema/requests';
import { type Placeholders, columnValues, statement, unscopedStatement } from '../statement';

type Reply = typeof replies.$inferSelect;

export const selectReply = statement((orm, _, value: Placeholders<Pick<Reply, 'employeeId' | 'key'>>) =>
  orm
    .select({ fingerprint: replies.fingerprint, answer: replies.answer })
    .from(replies)
    .where(and(eq(replies.employeeId, value('employeeId')), eq(replies.key, value('key')))),
);

export const insertReply = statement((orm, _, value: Placeholders<Reply>) =>
  orm
    .insert(replies)
    .values(columnValues(replies, value, ['employeeId', 'key', 'fingerprint', 'answer', 'at'])),
);

export const deleteRepliesBefore = unscopedStatement((orm, value: Placeholders<{ before: Date }>) =>
  orm.delete(replies).where(lt(replies.at, value('before'))),
);
