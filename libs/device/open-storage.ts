// A phone runs one copy of the app and keeps its documents, so there is nothing to claim first.
export { connectToSqlite as openStorage } from './sqlite';
