export interface LeakTables {}
