// The entry of the process that a `LoaderProcess` starts.
import { connectToPostgres } from './db/open';
import type { LoadFailure, LoadReply, LoadRequest } from './operator/loaderProcess';
import { receiveInto } from './operator/receiveSnapshot';
import { giveWayToSearches, STOP_SIGNALS } from './processes';

giveWayToSearches();
// A terminal signals both processes. The server lets loads finish, and then ends this one.
for (const signal of STOP_SIGNALS) process.on(signal, () => undefined);
process.on('disconnect', () => process.exit());

const receive = receiveInto(connectToPostgres(process.env.DATABASE_URL as string));
const answer = (reply: LoadReply): void => void process.send?.(reply);

process.on('message', ({ id, yardId, body }: LoadRequest) => {
  receive(yardId, body).then(
    (result) => answer({ id, result }),
    ({ name, message, stack, code, statusCode }: LoadFailure) =>
      answer({ id, failure: { name, message, stack, code, statusCode } }),
  );
});
