// Pulled rows can arrive before their parents, so synced tables have no foreign key and no
// secondary unique constraint. The tables of localData and syncState are not synced.
export * from './dayCloses';
export * from './emi';
export * from './inventory';
export * from './localData';
export * from './sales';
export * from './service';
export * from './shop';
export * from './syncState';
