import generated from './migrations/migrations';

export const MIGRATIONS: string[] = Object.values(generated.migrations);
