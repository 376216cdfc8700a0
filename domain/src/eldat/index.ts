export * from './code-lists/wood-codes';
export * from './master-data-checks';
