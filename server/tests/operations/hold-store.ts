/** Opens the embedded store in the given folder, commits one row, says so, and waits to be killed. */
import { sql } from 'drizzle-orm';
import { openDatabase } from '../../src/storage/open';

const database = await openDatabase({ dataFolder: process.argv[2] }, console.error);
await database.transaction(({ orm }) => orm.execute(sql`create table kept as select 'acknowledged' as word`));
console.log('committed');
setInterval(() => undefined, 1000);
