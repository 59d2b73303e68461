import { blocks } from '../../database/schema/blocks';
import type { ServiceContext } from '../context';
import { matchBlockRow } from './blockConditions';
import { publishBlockChange } from './publishBlockChange';
import { lockRelation } from '../friends/lockRelation';

/** Messages and requests that were sent during the block stay hidden. */
export async function unblockUser(context: ServiceContext, blockerId: string, blockedId: string): Promise<void> {
  const { rowCount } = await context.database.transaction(async (transaction) => {
    await lockRelation(transaction, blockerId, blockedId);
    return transaction.delete(blocks).where(matchBlockRow(blockerId, blockedId));
  });

  if (rowCount !== 0) {
    await publishBlockChange(context, blockerId, blockedId);
  }
}
