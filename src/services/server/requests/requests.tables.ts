export interface RequestTables {}
