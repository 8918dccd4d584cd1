export { BackupRestorer } from './BackupRestorer';
