import { matchBlockRow } from './blockConditions';
import type { Database } from '../../database/connectDatabase';
import { blocks } from '../../database/schema/blocks';

export async function hasBlocked(database: Database, blockerId: string, blockedId: string): Promise<boolean> {
  return (await database.$count(blocks, matchBlockRow(blockerId, blockedId))) > 0;
}
