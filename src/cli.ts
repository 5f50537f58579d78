import { Command } from 'commander';
import { actionsCommand } from './routes/cli/actions.command.ts';
import { authoritiesCommand } from './routes/cli/authorities.command.ts';
import { backupCommand } from './routes/cli/backup.command.ts';
import { claimsCommand } from './routes/cli/claims.command.ts';
import { companiesCommand } from './routes/cli/companies.command.ts';
import { dailyCommand } from './routes/cli/daily.command.ts';
import { directoryCommand } from './routes/cli/directory.command.ts';
import { doctorCommand } from './routes/cli/doctor.command.ts';
import { participationsCommand } from './routes/cli/participations.command.ts';
import { reportsCommand } from './routes/cli/reports.command.ts';
import { rotateKeyCommand } from './routes/cli/rotate-key.command.ts';
import { serveCommand } from './routes/cli/serve.command.ts';
import { reportFailure } from './routes/cli/run.ts';

const program = new Command('gdpr-data-rights').description(
  'Run and maintain a Data Rights server.',
);

const commands = [
  serveCommand,
  dailyCommand,
  directoryCommand,
  companiesCommand,
  reportsCommand,
  authoritiesCommand,
  claimsCommand,
  participationsCommand,
  actionsCommand,
  doctorCommand,
  backupCommand,
  rotateKeyCommand,
];
for (const register of commands) register(program);

await program.parseAsync().catch(reportFailure);
