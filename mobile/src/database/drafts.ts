import { defineJsonTable } from './jsonTable';

export interface Draft {
  text: string;
}

export const draftsTable = defineJsonTable<Draft>('drafts');
